import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import type { Correction, CorrectionDecision } from '@shiftlark/domain/schemas/correction';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { type Database, runInTransaction } from '../../data/database';
import { employees } from '../../models/employees';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { lockEmployee } from '../locks';
import { recordDecision, updatePendingCorrection } from './correctionDecision';
import { assertCanReview } from './reviewers';
import { findCorrections } from './timesheetSources';
import { recalculateTimesheets } from './timesheetWrites';

export async function listCorrections(
  context: EmployeeContext,
  query: EmployeeRangeQuery,
): Promise<Page<Correction>> {
  const employee = await getAccessibleEmployee(context, query.employeeId);
  return { items: await findCorrections(context.database, employee.id, query), nextCursor: null };
}

async function getBusinessCorrection(
  { database, business }: EmployeeContext,
  id: string,
): Promise<Correction> {
  const [correction] = await database
    .select(getTableColumns(timesheetCorrections))
    .from(timesheetCorrections)
    .innerJoin(employees, eq(employees.id, timesheetCorrections.employeeId))
    .where(and(eq(timesheetCorrections.id, id), eq(employees.businessId, business.id)));
  if (!correction) throw new NotFoundError('Correction', id);
  return correction;
}

/** Runs `applyChange` under the employee's lock, then recalculates their timesheets. */
function changeCorrection(
  { database, business }: EmployeeContext,
  { employeeId, date }: Correction,
  applyChange: (transaction: Database) => Promise<Correction>,
): Promise<Correction> {
  return runInTransaction(database, async (transaction) => {
    await lockEmployee(transaction, employeeId);
    const correction = await applyChange(transaction);
    await recalculateTimesheets(transaction, { employeeId, timezone: business.timezone }, date);
    return correction;
  });
}

export async function decideCorrection(
  context: EmployeeContext,
  id: string,
  decision: CorrectionDecision,
): Promise<Correction> {
  const correction = await getBusinessCorrection(context, id);
  await assertCanReview(context, correction.employeeId);
  return changeCorrection(context, correction, (transaction) =>
    recordDecision(transaction, context, id, decision),
  );
}

export async function withdrawCorrection(
  context: EmployeeContext,
  id: string,
): Promise<Correction> {
  const correction = await getBusinessCorrection(context, id);
  if (correction.employeeId !== context.employee.id) throw new NotFoundError('Correction', id);
  return changeCorrection(context, correction, (transaction) =>
    updatePendingCorrection(transaction, id, { status: 'withdrawn' }),
  );
}
