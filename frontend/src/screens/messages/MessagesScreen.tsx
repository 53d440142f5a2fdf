import type { ReactNode } from 'react';

export function MessagesScreen(): ReactNode {
  return null;
}
