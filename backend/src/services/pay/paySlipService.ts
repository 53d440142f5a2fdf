import type { EmployeePageQuery, Page } from '@shiftlark/domain/schemas/common';
import { type PaySlip, paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import { and, eq, not } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { type PaySlipRow, paySlips } from '../../models/paySlips';
import {
  buildScopeCondition,
  getAccessibleEmployee,
  toPaySlipContext,
} from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';

const paySlipKeyset = defineKeyset({
  columns: { payDate: paySlips.payDate, periodEnd: paySlips.periodEnd, id: paySlips.id },
  schema: paySlipSchema.pick({ payDate: true, periodEnd: true, id: true }),
  direction: 'descending',
  pageSize: 30,
});

function toPaySlip(row: PaySlipRow): PaySlip {
  const [reimbursements, lines] = partition(row.lines, (line) => line.category === 'reimbursement');
  return { ...row, lines, reimbursements };
}

async function auditManagerRead(
  context: EmployeeContext,
  subjectEmployeeId: string,
  recordId?: string,
): Promise<void> {
  if (subjectEmployeeId === context.employee.id) return;
  await writeAuditEntry(context.database, context, {
    action: 'pay_slip.read',
    subjectEmployeeId,
    recordId,
  });
}

export async function listPaySlips(
  context: EmployeeContext,
  { employeeId, cursor }: EmployeePageQuery,
): Promise<Page<PaySlip>> {
  const employee = await getAccessibleEmployee(toPaySlipContext(context), employeeId);
  const rows = await context.database
    .select()
    .from(paySlips)
    .where(
      and(
        eq(paySlips.employeeId, employee.id),
        not(paySlips.isVoided),
        paySlipKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...paySlipKeyset.orderBy)
    .limit(paySlipKeyset.limit);
  await auditManagerRead(context, employee.id);
  return paySlipKeyset.buildPage(rows.map(toPaySlip));
}

/** A voided slip is not found. */
export async function getPaySlip(context: EmployeeContext, id: string): Promise<PaySlip> {
  const [row] = await context.database
    .select()
    .from(paySlips)
    .where(
      and(
        eq(paySlips.id, id),
        buildScopeCondition(toPaySlipContext(context), paySlips),
        not(paySlips.isVoided),
      ),
    );
  if (!row) throw new NotFoundError('Pay slip', id);

  await auditManagerRead(context, row.employeeId, row.id);
  return toPaySlip(row);
}
