import type { DateRange } from '@shiftlark/domain/businessDate';

import { formatCount, formatDateRange, formatNumber } from '../formatting';
import { type FileChange, formatChangeParts } from './fileChanges';
import type { FileContext } from './FileKind';

export const MASS_CANCEL_TOPIC = 'mass-cancel';

const DEFAULT_MAX_ROUTINE_COUNT = 5;

export interface Cancellation {
  recordNoun: string;
  range: DateRange;
  location?: string;
  cancelledRecords: FileChange[];
  storedCount: number;
  /** Up to this many cancellations are never a mass cancellation. */
  maxRoutineCount?: number;
  /** By default, an answer applies again only to the same dates and counts. */
  subject?: unknown;
}

/** False while a question excludes a row, whose stored record would count as omitted. */
export function canCancelOmittedRecords({ diagnostics, questionnaire }: FileContext): boolean {
  if (questionnaire.listOpenQuestions().length === 0) return true;
  diagnostics.notes.push({ message: 'Nothing is cancelled until every question is answered' });
  return false;
}

/** Whether a file omits most of the stored records, as a partial export would. */
export function isMassCancellation({
  cancelledRecords,
  storedCount,
  maxRoutineCount = DEFAULT_MAX_ROUTINE_COUNT,
}: Cancellation): boolean {
  return cancelledRecords.length > Math.max(maxRoutineCount, storedCount / 2);
}

/** Returns whether `cancellation` may go ahead. It asks about a mass cancellation. */
export function confirmCancellation(
  cancellation: Cancellation,
  { questionnaire }: FileContext,
): boolean {
  if (!isMassCancellation(cancellation)) return true;

  const { recordNoun, range, location, cancelledRecords, storedCount, subject } = cancellation;
  const countText = `${formatNumber(cancelledRecords.length)} of the ${formatCount(storedCount, recordNoun)}`;
  const text = `The file would cancel ${countText}${location ? ` at ${location}` : ''} from ${formatDateRange(range)}. Is it complete?`;
  const answer = questionnaire.requireAnswer({
    topic: MASS_CANCEL_TOPIC,
    subject: subject ?? text,
    text,
    records: cancelledRecords.map(formatChangeParts),
    choices: [
      { value: 'yes', label: 'Yes, cancel them', isSingleUse: true },
      { value: 'no', label: 'No, publish its rows and keep the others' },
    ],
  });
  return answer === 'yes';
}
