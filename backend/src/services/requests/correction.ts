import { randomUUID } from 'node:crypto';

import { buildClosingEvents } from '@shiftlark/domain/hours/correction';
import { listDueAutoBreakEvents } from '@shiftlark/domain/hours/timesheetUpdates';
import { formatNotificationDate } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import {
  type Correction,
  type CorrectionInput,
  createCorrectionInputSchema,
} from '@shiftlark/domain/schemas/correction';
import { and, eq, lte, or } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { buildPendingReviewCondition, clockEvents } from '../../models/clockEvents';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { getAccessibleEmployee } from '../access/managerScope';
import { insertClockEvents } from '../clock/clockEventService';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError, listErrorDetails } from '../errors';
import { lockEmployees, runWithEmployeeLock } from '../locks';
import { findCorrections, loadTimesheetSources } from '../timesheets/timesheetSources';
import { recalculateTimesheetsAround } from '../timesheets/timesheetWrites';
import { assertAllRecordsSeen, assertTimesFit, loadCorrectionRecords } from './correctionConflicts';
import { notifyManagers, recordDecision, type RequestKind } from './requestService';

type EmployeeCorrectionInput = CorrectionInput & { employeeId: string };

export async function listCorrections(
  context: EmployeeContext,
  query: EmployeeRangeQuery,
): Promise<Page<Correction>> {
  const employee = await getAccessibleEmployee(context, query.employeeId);
  return { items: await findCorrections(context.database, employee.id, query), nextCursor: null };
}

/** Withdraws the date's pending correction if `input` is its author's replacement for it. */
async function withdrawPendingCorrection(
  transaction: Database,
  context: EmployeeContext,
  { employeeId, date, seenRecordIds }: EmployeeCorrectionInput,
  pendingCorrections: Correction[],
): Promise<void> {
  const pending = pendingCorrections.find((other) => other.date === date);
  if (!pending) return;
  if (employeeId !== context.employee.id || !seenRecordIds?.includes(pending.id))
    throw new ConflictError('correction_pending', `A correction for ${date} is already pending`);
  await correctionKind.applyOutcome(transaction, context, pending, { status: 'withdrawn' });
}

async function insertPendingCorrection(
  transaction: Database,
  context: EmployeeContext,
  input: EmployeeCorrectionInput,
): Promise<Correction> {
  const records = await loadCorrectionRecords(transaction, input);
  const pendingCorrections = records.corrections.filter(({ status }) => status === 'pending');
  await withdrawPendingCorrection(transaction, context, input, pendingCorrections);
  if (input.employeeId !== context.employee.id) assertAllRecordsSeen(input, records);
  assertTimesFit(input, records, { pendingCorrections, timezone: context.business.timezone });

  const [correction] = await transaction
    .insert(timesheetCorrections)
    .values({
      ...input,
      replacedShiftOnEventIds: input.correctedStart
        ? []
        : uniq(
            input.replacedShiftOnEventIds ??
              records.clockEvents.map((event) => event.shiftOnEventId),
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

/** A manager's correction for another employee is approved at once. A retry of `input.id` changes nothing. */
export async function submitCorrection(
  context: EmployeeContext,
  input: CorrectionInput,
): Promise<Correction> {
  const { employee, now } = context;
  const { timezone } = context.business;
  const { id: employeeId } = await getAccessibleEmployee(context, input.employeeId);
  const { error } = createCorrectionInputSchema({ timezone, now }).safeParse(input);
  if (error) throw new InvalidInputError(listErrorDetails(error));

  return runWithEmployeeLock(context, employeeId, async (transaction) => {
    const storedCorrection = await correctionKind.findRequest(transaction, input.id);
    if (storedCorrection?.employeeId === employeeId) return storedCorrection;

    const request = await insertPendingCorrection(transaction, context, { ...input, employeeId });
    if (employeeId !== employee.id)
      return recordDecision(transaction, context, correctionKind, request, { status: 'approved' });

    await recalculateTimesheetsAround(transaction, request);
    await notifyManagers(transaction, context, request.id, {
      title: 'Correction to review',
      body: `${formatFullName(employee)} asked to correct ${formatNotificationDate(input.date)}.`,
      target: { kind: 'review_list' },
    });
    return request;
  });
}

/** Stores the clock off of a replaced open work period, or the default break that an earlier start makes due. */
async function insertResultingEvents(
  transaction: Database,
  { now }: EmployeeContext,
  correction: Correction,
): Promise<void> {
  const { employeeId, date, correctedStart } = correction;
  const ranges = [{ employeeId, from: date, to: date }];
  const events = (await loadTimesheetSources(transaction, ranges)).flatMap(
    ({ acceptedEvents, ...sources }) =>
      correctedStart
        ? listDueAutoBreakEvents({
            ...sources,
            storedEvents: [],
            newEvents: acceptedEvents,
            createId: randomUUID,
          })
        : buildClosingEvents(acceptedEvents, correction, randomUUID),
  );
  await insertClockEvents(transaction, events, now);
}

/** Sets `reviewedAt` on the rejected and flagged events that `correction` resolves. */
async function markEventsReviewed(transaction: Database, correction: Correction): Promise<void> {
  const replacedCondition = buildAnyOfCondition(
    clockEvents.shiftOnEventId,
    correction.replacedShiftOnEventIds,
  );
  const dateCondition = eq(clockEvents.date, correction.date);
  const rejectedCondition = eq(clockEvents.syncState, 'rejected');
  await transaction
    .update(clockEvents)
    .set({ reviewedAt: correction.decidedAt })
    .where(
      and(
        eq(clockEvents.employeeId, correction.employeeId),
        buildPendingReviewCondition(clockEvents),
        or(
          and(replacedCondition, dateCondition),
          // A wrong phone clock can put a rejected event on any date.
          and(replacedCondition, rejectedCondition),
          and(dateCondition, rejectedCondition, lte(clockEvents.receivedAt, correction.createdAt)),
        ),
      ),
    );
}

export const correctionKind: RequestKind<Correction, EmployeeContext> = {
  name: 'correction',
  notPendingErrorCode: 'correction_not_pending',
  ownRequestErrorCode: 'own_timesheet',

  async findRequest(transaction, id) {
    const [request] = await transaction
      .select()
      .from(timesheetCorrections)
      .where(eq(timesheetCorrections.id, id));
    return request;
  },

  async applyOutcome(transaction, context, request, { status, reason }) {
    const { employee, now } = context;
    const { timezone } = context.business;
    const { id, employeeId } = request;
    const decision = {
      decidedAt: now.toISOString(),
      decidedByName: formatFullName(employee),
      decisionReason: reason || null,
    };
    const changes = status === 'withdrawn' ? { status } : { ...decision, status };
    const correction = { ...request, ...changes };

    await lockEmployees(transaction, [employeeId]);
    await transaction
      .update(timesheetCorrections)
      .set(changes)
      .where(eq(timesheetCorrections.id, id));
    if (status === 'approved') {
      const records = await loadCorrectionRecords(transaction, correction);
      assertTimesFit(correction, records, { pendingCorrections: [], timezone });
      await insertResultingEvents(transaction, context, correction);
      if (!correction.correctedStart) await markEventsReviewed(transaction, correction);
    }
    await recalculateTimesheetsAround(transaction, correction);
    return correction;
  },

  describeDecision({ createdById, employeeId, decidedByName, status, date }) {
    const isRequested = createdById === employeeId;
    const action = isRequested ? `${status} your correction` : 'corrected your hours';
    return {
      title: isRequested ? `Correction ${status}` : 'Timesheet corrected',
      body: `${decidedByName} ${action} for ${formatNotificationDate(date)}.`,
      target: { kind: 'timesheet', date },
    };
  },
};
