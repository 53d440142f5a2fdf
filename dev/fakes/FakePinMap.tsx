import type { ReactNode } from 'react';

export function FakePinMap(): ReactNode {
  return null;
}
