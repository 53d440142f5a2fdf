import type { RequestEndReason, ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';

/** Describes the outcome that the request of `firstName` had before the caller's decision arrived. */
export function describeEarlierOutcome(
  { status, endReason, decidedByName }: ShiftRequest,
  firstName: string,
): string {
  if (status === 'withdrawn') return `${firstName} has withdrawn this request.`;
  const decider = decidedByName ?? 'The office';
  if (!endReason) return `${decider} has already ${status} this request.`;

  const textsByEndReason: Record<RequestEndReason, string> = {
    shift_filled: `${decider} has already given this shift to someone else.`,
    shift_cancelled: 'This shift has been cancelled.',
    shift_changed: `This shift changed after ${firstName} asked for it.`,
    shift_overlap: `${firstName} already has a shift at that time.`,
    offer_ended: 'This shift no longer needs cover.',
  };
  return textsByEndReason[endReason];
}
