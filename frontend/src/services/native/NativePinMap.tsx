import type { ReactNode } from 'react';

export function NativePinMap(): ReactNode {
  return null;
}
