import type { Shift } from '@shiftlark/domain/schemas/shift';

import { useRosterWindow } from './useRosterWindow';

/** The shifts of the weeks around today. `data` is undefined until the first download. */
export function useUpcomingShifts(): { data: Shift[] | undefined } {
  return { data: useRosterWindow().data?.shifts };
}
