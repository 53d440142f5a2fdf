import type { DateRange } from '@shiftlark/domain/businessDate';

import { formatCount, formatDateRange, formatNumber } from '../formatting';
import type { FileContext, PublishResult } from './FileKind';
import { previewRecords, type Publication, publishRecords } from './publishing';

export const MASS_CANCEL_TOPIC = 'mass-cancel';

const MAX_ROUTINE_CANCELLATION_COUNT = 5;

/**
 * Publishes the records, and cancels the stored ones in `replaceRange` that they omit. It asks
 * first if that is most of them, which a partial export would cause.
 */
export async function replaceRecords(
  publication: Publication,
  replaceRange: DateRange,
  context: FileContext,
): Promise<PublishResult> {
  const { diagnostics, questionnaire } = context;
  // The stored record of an excluded row would count as omitted.
  if (questionnaire.listOpenQuestions().length > 0) {
    diagnostics.notes.push({ message: 'Nothing is cancelled until every question is answered' });
    return publishRecords(publication, context);
  }

  const replacement = { ...publication, otherFields: { replaceRange } };
  const { cancelledCount, changedCount, unchangedCount } = await previewRecords(
    replacement,
    context,
  );
  const storedCount = cancelledCount + changedCount + unchangedCount;
  if (cancelledCount <= MAX_ROUTINE_CANCELLATION_COUNT || cancelledCount <= storedCount / 2) {
    return publishRecords(replacement, context);
  }

  const answer = questionnaire.requireAnswer({
    topic: MASS_CANCEL_TOPIC,
    subject: [publication.path, replaceRange, cancelledCount, storedCount],
    text: `The file would cancel ${formatNumber(cancelledCount)} of the ${formatCount(storedCount, publication.recordNoun)} from ${formatDateRange(replaceRange)}. Is it complete?`,
    choices: [
      { value: 'yes', label: 'Yes, cancel them', isSingleUse: true },
      { value: 'no', label: 'No, publish its rows and keep the others' },
    ],
  });
  return publishRecords(answer === 'yes' ? replacement : publication, context);
}
