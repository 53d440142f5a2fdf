import { toWallClock } from '@shiftlark/domain/businessDate';
import { isPressed } from '@shiftlark/domain/clock/serverEvent';
import {
  canMoveStart,
  includeAdjacentDates,
  isActiveCorrection,
} from '@shiftlark/domain/hours/correction';
import { findOverlappedWork } from '@shiftlark/domain/hours/correctionOverlap';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { Correction, CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { and, between, eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { type TimesheetRow, timesheets } from '../../models/timesheets';
import { ConflictError } from '../errors';
import {
  findClockEvents,
  findCorrections,
  type TimesheetKey,
} from '../timesheets/timesheetSources';

/** The stored records that a correction of one date is checked against. */
interface CorrectionRecords {
  /** Of the corrected date only. */
  clockEvents: ClockEvent[];
  corrections: Correction[];
  timesheets: TimesheetRow[];
}

export async function loadCorrectionRecords(
  transaction: Database,
  { employeeId, date }: TimesheetKey,
): Promise<CorrectionRecords> {
  // A work period can start on an adjacent date and end on the date after that.
  const range = includeAdjacentDates(includeAdjacentDates({ from: date, to: date }));
  return {
    clockEvents: await findClockEvents(transaction, employeeId, { from: date, to: date }),
    corrections: await findCorrections(transaction, employeeId, range),
    timesheets: await transaction
      .select()
      .from(timesheets)
      .where(
        and(eq(timesheets.employeeId, employeeId), between(timesheets.date, range.from, range.to)),
      ),
  };
}

/** Rejects `input` if its date has a clock event or an active correction that `seenRecordIds` omits. */
export function assertAllRecordsSeen(
  { date, seenRecordIds }: CorrectionInput,
  { clockEvents, corrections }: CorrectionRecords,
): void {
  if (!seenRecordIds) return;
  const unseenRecord = [
    ...clockEvents.filter(isPressed),
    ...corrections.filter((other) => other.date === date && isActiveCorrection(other)),
  ].find(({ id }) => !seenRecordIds.includes(id));
  if (unseenRecord)
    throw new ConflictError(
      'timesheet_changed',
      `seenRecordIds omits ${unseenRecord.id} of ${date}`,
    );
}

/** Rejects times that overlap other work. Each of `pendingCorrections` stands for its date's work. */
export function assertTimesFit(
  correction: CorrectionInput,
  records: CorrectionRecords,
  { pendingCorrections, timezone }: { pendingCorrections: Correction[]; timezone: string },
): void {
  const { correctedStart } = correction;
  if (correctedStart && !canMoveStart(records.clockEvents, correctedStart)) {
    const message = `correctedStart.at (${correctedStart.at}) must precede the other events of a work period of ${correction.date}`;
    throw new ConflictError('start_not_first', message);
  }

  const work = findOverlappedWork(correction, records.timesheets, pendingCorrections);
  if (!work) return;
  const start = toWallClock(work.start, timezone).time;
  const end = work.end ? toWallClock(work.end, timezone).time : 'no clock off';
  throw new ConflictError(
    'correction_overlap',
    `The corrected times overlap the work of ${work.date} (${start} to ${end})`,
  );
}
