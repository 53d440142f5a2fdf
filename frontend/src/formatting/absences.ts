import type { Absence, AbsenceReason } from '@shiftlark/domain/schemas/absence';

import { joinParts } from './joinParts';

export const ABSENCE_REASON_LABELS: Record<AbsenceReason, string> = {
  sick: 'Sick or injured',
  caring: 'Caring for someone',
  other: 'Another reason',
};

/** Formats as "Sick or injured · Leave requested". */
export function describeAbsence({ reason, leaveRequestId }: Absence): string {
  return joinParts(ABSENCE_REASON_LABELS[reason], leaveRequestId && 'Leave requested');
}
