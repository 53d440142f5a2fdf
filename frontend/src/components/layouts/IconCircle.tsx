import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';

const ICON_SCALE = 0.56;

interface IconCircleProps {
  icon: IconName;
  size: number;
  tone?: Tone;
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  size,
  tone = 'primary',
  isSolid = false,
}: IconCircleProps): ReactNode {
  const { main, onMain, container } = useAppTheme().tones[tone];
  const backgroundColor = isSolid ? main : container;
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SCALE)} color={isSolid ? onMain : main} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
