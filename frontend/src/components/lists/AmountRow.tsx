import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ListRow } from './ListRow';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
}

/** One line of a sum, of hours or of money. */
export function AmountRow({ label, detail, amount, isTotal = false }: AmountRowProps): ReactNode {
  const variant = isTotal ? 'titleMedium' : 'bodyMedium';
  return (
    <ListRow
      title={<Text variant={variant}>{label}</Text>}
      subtitle={detail}
      trailing={<Text variant={variant}>{amount}</Text>}
    />
  );
}
