import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { DetailRow } from '../lists/DetailRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** Unlike Paper's RadioButton.Item, this row can have a subtitle. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <TouchableRipple role="radio" aria-checked={isSelected} onPress={onSelect}>
      <DetailRow {...rowProps} icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
    </TouchableRipple>
  );
}
