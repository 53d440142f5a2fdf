import {
  includeAdjacentDates,
  listAppliedCorrectionsAround,
} from '@shiftlark/domain/hours/correction';
import { hasOverlap } from '@shiftlark/domain/hours/workPeriod';
import {
  type Correction,
  type CorrectionInput,
  createCorrectionInputSchema,
} from '@shiftlark/domain/schemas/correction';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { type Database, runInTransaction } from '../../data/database';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { listErrorDetails } from '../errorDetails';
import { ConflictError, InvalidInputError } from '../errors';
import { lockEmployee } from '../locks';
import { recordDecision } from './correctionDecision';
import { notifyManagersOfRequest } from './correctionNotifications';
import { findClockEvents, findCorrections } from './timesheetSources';
import { recalculateTimesheets } from './timesheetWrites';

type EmployeeCorrectionInput = CorrectionInput & { employeeId: string };

function assertValidTimes({ business, now }: EmployeeContext, input: CorrectionInput): void {
  const schema = createCorrectionInputSchema({ timezone: business.timezone, now });
  const { error } = schema.safeParse(input);
  if (error) throw new InvalidInputError(listErrorDetails(error));
}

async function assertNoConflict(
  transaction: Database,
  { employeeId, date, workPeriods }: EmployeeCorrectionInput,
): Promise<void> {
  const range = includeAdjacentDates({ from: date, to: date });
  const corrections = await findCorrections(transaction, employeeId, range);
  const pendingCorrections = corrections.filter(({ status }) => status === 'pending');
  if (pendingCorrections.some((other) => other.date === date))
    throw new ConflictError('correction_pending', `A correction for ${date} is already pending`);

  const adjacentWorkPeriods = [
    ...pendingCorrections,
    ...listAppliedCorrectionsAround(corrections, date),
  ]
    .filter((other) => other.date !== date)
    .flatMap((other) => other.workPeriods);
  if (adjacentWorkPeriods.some((other) => workPeriods.some((own) => hasOverlap(own, other)))) {
    const message = `workPeriods overlap a correction for the date before or after ${date}`;
    throw new ConflictError('correction_overlap', message);
  }
}

async function insertPendingCorrection(
  transaction: Database,
  context: EmployeeContext,
  input: EmployeeCorrectionInput,
): Promise<Correction> {
  const events = await findClockEvents(transaction, input.employeeId, {
    from: input.date,
    to: input.date,
  });
  const [correction] = await transaction
    .insert(timesheetCorrections)
    .values({
      ...input,
      replacedShiftOnEventIds: uniq(
        input.replacedShiftOnEventIds ?? events.map((event) => event.shiftOnEventId),
      ),
      status: 'pending',
      createdById: context.employee.id,
      createdAt: context.now.toISOString(),
    })
    .onConflictDoNothing({ target: timesheetCorrections.id })
    .returning();
  if (!correction) throw new ConflictError('id_conflict', `id ${input.id} is already in use`);
  return correction;
}

/** A retry of `input.id` returns the stored correction. */
export async function submitCorrection(
  context: EmployeeContext,
  input: CorrectionInput,
): Promise<Correction> {
  const { id: employeeId } = await getAccessibleEmployee(context, input.employeeId);
  assertValidTimes(context, input);

  return runInTransaction(context.database, async (transaction) => {
    await lockEmployee(transaction, employeeId);
    const [storedCorrection] = await transaction
      .select()
      .from(timesheetCorrections)
      .where(eq(timesheetCorrections.id, input.id));
    if (storedCorrection?.employeeId === employeeId) return storedCorrection;

    await assertNoConflict(transaction, { ...input, employeeId });
    let correction = await insertPendingCorrection(transaction, context, { ...input, employeeId });
    if (employeeId === context.employee.id) {
      await notifyManagersOfRequest(transaction, context, correction);
    } else {
      correction = await recordDecision(transaction, context, input.id, { status: 'approved' });
    }
    const scope = { employeeId, timezone: context.business.timezone };
    await recalculateTimesheets(transaction, scope, input.date);
    return correction;
  });
}
