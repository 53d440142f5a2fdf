import { formatFullName } from '@shiftlark/domain/personName';
import type { Absence, NewAbsence } from '@shiftlark/domain/schemas/absence';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../data/database';
import { type AbsenceRow, absences } from '../../models/absences';
import { type EmployeeRow, employees } from '../../models/employees';
import { type ShiftRow, shifts } from '../../models/shifts';
import { buildShiftScopeCondition } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createLeaveRequest, leaveRequestKind } from '../requests/leaveRequest';
import { saveShiftTransitions } from '../roster/shiftTransitions';
import { notifyAbsentEmployee, notifyShiftManagers } from './coverNotifications';

interface LoadedAbsence {
  absence: AbsenceRow;
  shift: ShiftRow;
  employee: EmployeeRow;
}

/** Matches the rows whose `ownerColumn` is the caller, and those of the shifts that the caller manages. */
function buildAccessCondition(context: EmployeeContext, ownerColumn: PgColumn): SQL {
  const ownerCondition = eq(ownerColumn, context.employee.id);
  if (context.caller.kind !== 'manager') return ownerCondition;
  return sql`(${ownerCondition} or ${buildShiftScopeCondition(context)})`;
}

async function findAbsence(
  transaction: Database,
  context: EmployeeContext,
  id: string,
): Promise<LoadedAbsence | undefined> {
  const [row] = await transaction
    .select({ absence: absences, shift: shifts, employee: employees })
    .from(absences)
    .innerJoin(shifts, eq(shifts.id, absences.shiftId))
    .innerJoin(employees, eq(employees.id, absences.employeeId))
    .where(and(eq(absences.id, id), buildAccessCondition(context, absences.employeeId)));
  return row;
}

/** Throws unless `shift` is rostered to `employee` and has not ended. */
function assertStillRostered(
  shift: ShiftRow,
  employee: EmployeeRow | null,
  now: Date,
): asserts employee is EmployeeRow {
  if (shift.status !== 'rostered' || shift.employeeId !== employee?.id)
    throw new ConflictError('shift_not_rostered', `Shift ${shift.id} is cancelled or reassigned`);
  if (shift.end <= now.toISOString())
    throw new ConflictError('shift_ended', `Shift ${shift.id} ended at ${shift.end}`);
}

/** Throws unless the caller may report an absence from the shift of `input` now. */
async function loadReportableShift(
  transaction: Database,
  context: EmployeeContext,
  { shiftId, employeeId, leave }: NewAbsence,
): Promise<Omit<LoadedAbsence, 'absence'>> {
  const [row] = await transaction
    .select({ shift: shifts, employee: employees })
    .from(shifts)
    .leftJoin(employees, eq(employees.id, employeeId))
    .where(and(eq(shifts.id, shiftId), buildAccessCondition(context, shifts.employeeId)));
  if (!row) throw new NotFoundError('Shift', shiftId);

  const { shift, employee } = row;
  assertStillRostered(shift, employee, context.now);
  if (shift.isCoverNeeded)
    throw new ConflictError('absence_exists', `Shift ${shiftId} already has an absence`);
  if (leave && employee.id !== context.employee.id) {
    throw new InvalidInputError([
      { path: ['leave'], message: "must be omitted for another employee's shift" },
    ]);
  }
  return { shift, employee };
}

function setCoverNeeded(
  transaction: Database,
  context: EmployeeContext,
  shift: ShiftRow,
  { isCoverNeeded }: { isCoverNeeded: boolean },
): Promise<void> {
  const after = { ...shift, isCoverNeeded, isOfferedForCover: isCoverNeeded };
  return saveShiftTransitions(transaction, context, [{ before: shift, after }]);
}

/** Returns the stored absence that `input` repeats. Throws if a different one has its `id`. */
async function findRepeatedAbsence(
  transaction: Database,
  context: EmployeeContext,
  input: NewAbsence,
): Promise<Absence | undefined> {
  if ((await transaction.$count(absences, eq(absences.id, input.id))) === 0) return undefined;
  const absence = (await findAbsence(transaction, context, input.id))?.absence;
  const isRetry =
    absence?.shiftId === input.shiftId &&
    absence.employeeId === input.employeeId &&
    absence.reason === input.reason &&
    absence.note === input.note &&
    absence.leaveRequestId === (input.leave?.id ?? null);
  if (isRetry) return absence;
  throw new ConflictError('id_conflict', `id (${input.id}) belongs to a different absence`);
}

/**
 * Stores an absence from the caller's own shift, or from one that the caller manages. It offers the
 * shift for cover until its end, and notifies its managers. A repeat of `input` changes nothing.
 */
export function reportAbsence(context: EmployeeContext, input: NewAbsence): Promise<Absence> {
  const now = context.now.toISOString();
  const callerName = formatFullName(context.employee);
  return runWithBusinessLock(context, async (transaction) => {
    const repeatedAbsence = await findRepeatedAbsence(transaction, context, input);
    if (repeatedAbsence) return repeatedAbsence;

    const { shift, employee } = await loadReportableShift(transaction, context, input);
    const { leave, ...fields } = input;
    if (leave) await createLeaveRequest(transaction, context, leave);
    const isRecordedByManager = employee.id !== context.employee.id;
    const absence: AbsenceRow = {
      ...fields,
      leaveRequestId: leave?.id ?? null,
      createdAt: now,
      isRecordedByManager,
      seenAt: isRecordedByManager ? now : null,
      seenByName: isRecordedByManager ? callerName : null,
      endedAt: null,
    };
    await transaction.insert(absences).values(absence);
    await setCoverNeeded(transaction, context, shift, { isCoverNeeded: true });
    await writeAuditEntry(transaction, context, {
      action: 'absence.reported',
      subjectEmployeeId: employee.id,
      recordId: absence.id,
    });

    const managerTitle = `${formatFullName(employee)} can’t work`;
    await notifyShiftManagers(transaction, context, shift, managerTitle);
    const employeeTitle = `${callerName} recorded your absence`;
    await notifyAbsentEmployee(transaction, context, { absence, shift }, employeeTitle);
    return absence;
  });
}

/** Stores the first manager to see an absence other than their own, and notifies its employee. */
export function acknowledgeAbsence(context: EmployeeContext, id: string): Promise<Absence> {
  return runWithBusinessLock(context, async (transaction) => {
    const row = await findAbsence(transaction, context, id);
    if (!row) throw new NotFoundError('Absence', id);
    const { absence } = row;
    if (absence.seenAt || absence.endedAt || absence.employeeId === context.employee.id)
      return absence;

    const seenByName = formatFullName(context.employee);
    const changes = { seenAt: context.now.toISOString(), seenByName };
    await transaction.update(absences).set(changes).where(eq(absences.id, id));
    await notifyAbsentEmployee(transaction, context, row, `${seenByName} knows you can’t work`);
    return { ...absence, ...changes };
  });
}

async function withdrawPendingLeave(
  transaction: Database,
  context: EmployeeContext,
  leaveRequestId: string,
): Promise<void> {
  const request = await leaveRequestKind.findRequest(transaction, leaveRequestId);
  if (request?.status === 'pending')
    await leaveRequestKind.applyOutcome(transaction, context, request, { status: 'withdrawn' });
}

/** Ends an absence, its offers and its pending leave request. A repeat changes nothing. */
export function withdrawAbsence(context: EmployeeContext, id: string): Promise<Absence> {
  return runWithBusinessLock(context, async (transaction) => {
    const row = await findAbsence(transaction, context, id);
    if (!row) throw new NotFoundError('Absence', id);
    const { absence, shift, employee } = row;
    if (absence.endedAt) return absence;

    assertStillRostered(shift, employee, context.now);
    // This sets `endedAt`, through endCoverRecords.
    await setCoverNeeded(transaction, context, shift, { isCoverNeeded: false });
    if (absence.leaveRequestId)
      await withdrawPendingLeave(transaction, context, absence.leaveRequestId);
    await writeAuditEntry(transaction, context, {
      action: 'absence.withdrawn',
      subjectEmployeeId: employee.id,
      recordId: id,
    });

    const managerTitle = `${formatFullName(employee)} can work after all`;
    await notifyShiftManagers(transaction, context, shift, managerTitle);
    await notifyAbsentEmployee(transaction, context, row, 'You are expected at your shift again');
    return absence;
  });
}
