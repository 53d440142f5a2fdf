import type { ReactNode } from 'react';

export function TeamCard(): ReactNode {
  return null;
}
