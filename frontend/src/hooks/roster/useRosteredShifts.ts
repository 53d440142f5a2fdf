import type { Shift } from '@shiftlark/domain/schemas/shift';
import { useMemo } from 'react';

import { useRosterWindow } from './useRosterWindow';

/** The shifts of the weeks around today, without cancelled ones. Empty until the first download. */
export function useRosteredShifts(): Shift[] {
  const { data: roster } = useRosterWindow();
  return useMemo(
    () => roster?.shifts.filter((shift) => shift.status === 'rostered') ?? [],
    [roster],
  );
}
