import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { DetailRow } from '../lists/DetailRow';

interface SwitchRowProps {
  icon: IconName;
  name: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. Assistive technology operates the switch itself. */
export function SwitchRow({ icon, name, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const invertSwitch = (): void => onChange(!isOn);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={invertSwitch}>
      <DetailRow
        icon={icon}
        title={name}
        subtitle={description}
        accessory={<Switch accessibilityLabel={name} value={isOn} onValueChange={invertSwitch} />}
      />
    </Pressable>
  );
}
