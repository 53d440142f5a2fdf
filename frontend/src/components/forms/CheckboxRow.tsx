import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { DetailRow } from '../lists/DetailRow';
import type { ListRowProps } from '../lists/ListRow';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <TouchableRipple role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <DetailRow {...rowProps} icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
    </TouchableRipple>
  );
}
