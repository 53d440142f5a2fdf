import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { DetailRow } from './DetailRow';

export const EMPTY_VALUE_TEXT = 'Not set';

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string | null;
  /** Sets `value` in regular weight. */
  isNote?: boolean;
}

/** A read-only field, with `label` above `value` as in a form. */
export function ValueRow({ icon, label, value, isNote = false }: ValueRowProps): ReactNode {
  const { colors } = useAppTheme();
  const color = value ? colors.onSurface : colors.onSurfaceVariant;
  return (
    <DetailRow
      icon={icon}
      title={<Caption>{label}</Caption>}
      subtitle={
        <Text selectable variant={value && !isNote ? 'titleSmall' : 'bodyMedium'} style={{ color }}>
          {value || EMPTY_VALUE_TEXT}
        </Text>
      }
    />
  );
}
