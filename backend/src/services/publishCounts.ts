import type { PublishCounts } from '@shiftlark/domain/schemas/publish';

export type PublishOutcome = 'added' | 'changed' | 'unchanged' | 'cancelled';

export function countOutcomes(outcomes: PublishOutcome[]): PublishCounts {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, cancelledCount: 0 };
  for (const outcome of outcomes) counts[`${outcome}Count`] += 1;
  return counts;
}
