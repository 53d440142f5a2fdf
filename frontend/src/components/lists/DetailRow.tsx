import type { ReactNode } from 'react';

import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../constants/theme';
import { Icon } from '../layouts/Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** A row with a leading icon. Renders a chevron if `onPress` is set and `trailing` is not. */
export function DetailRow({
  icon,
  ...rowProps
}: Omit<ListRowProps, 'leading'> & { icon: IconName }): ReactNode {
  const { colors } = useAppTheme();
  const chevron = rowProps.onPress && !rowProps.trailing && (
    <Icon name="chevron-right" color={colors.onSurfaceVariant} />
  );
  return (
    <ListRow
      accessory={chevron}
      {...rowProps}
      leading={<Icon name={icon} color={colors.primary} />}
    />
  );
}
