import { isSamePaySlipContent } from '@shiftlark/domain/paySlipComparison';
import { formatFullName } from '@shiftlark/domain/personName';
import type { PayRunPublish, PublishedPaySlip } from '@shiftlark/domain/schemas/paySlip';
import { and, eq, gte, ne, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { type EmployeeRow, employees } from '../../models/employees';
import { type PaySlipRow, paySlips } from '../../models/paySlips';
import { assertValidRows } from '../publishing';

export type PayRun = PayRunPublish & { externalId: string };

/** A stored slip whose `employeeExternalId` is no longer its owner's. */
interface FormerHolderSlip {
  storedSlip: PaySlipRow;
  owner: Pick<EmployeeRow, 'externalId' | 'firstName' | 'lastName'>;
}

/** Finds, by number, a slip of `payRun`, or else one paid on or after its `payDate`. */
async function loadFormerHolderSlips(
  transaction: Database,
  businessId: string,
  payRun: PayRun,
): Promise<Map<string, FormerHolderSlip>> {
  const selectSlips = (condition: SQL): Promise<FormerHolderSlip[]> =>
    transaction
      .selectDistinctOn([paySlips.employeeExternalId], {
        storedSlip: paySlips,
        owner: pick(employees, ['externalId', 'firstName', 'lastName']),
      })
      .from(paySlips)
      .innerJoin(employees, eq(employees.id, paySlips.employeeId))
      .where(
        and(
          eq(employees.businessId, businessId),
          eq(paySlips.businessId, businessId),
          ne(paySlips.employeeExternalId, employees.externalId),
          condition,
        ),
      )
      .orderBy(paySlips.employeeExternalId, paySlips.payDate);

  const rows = [
    ...(await selectSlips(gte(paySlips.payDate, payRun.payDate))),
    ...(await selectSlips(eq(paySlips.payRunExternalId, payRun.externalId))),
  ];
  return new Map(rows.map((row) => [row.storedSlip.employeeExternalId, row]));
}

function isRepeatedSlip(payRun: PayRun, slip: PublishedPaySlip, storedSlip: PaySlipRow): boolean {
  const yearToDate = slip.yearToDate ?? storedSlip.yearToDate;
  return (
    storedSlip.payRunExternalId === payRun.externalId &&
    isSamePaySlipContent({ ...payRun, ...slip, yearToDate }, storedSlip)
  );
}

/**
 * A slip under a number with a former holder could be either holder's. `slips` are known to use
 * current numbers only if they list each of those former holders too.
 */
function assertCurrentNumbers(
  slips: PublishedPaySlip[],
  formerHolders: (FormerHolderSlip['owner'] | undefined)[],
): void {
  const listedExternalIds = new Set(slips.map((slip) => slip.employeeExternalId));
  assertValidRows(
    slips.flatMap(({ employeeExternalId }, index) => {
      const holder = formerHolders[index];
      if (!holder || listedExternalIds.has(holder.externalId)) return [];
      const message = `was the number of ${formatFullName(holder)} on this pay date. List that person's slip under ${holder.externalId}`;
      const path = ['paySlips', index, 'employeeExternalId'];
      return { path, message, value: employeeExternalId };
    }),
  );
}

/**
 * Returns the run's slips, with the owner's current number on each that repeats a stored slip under
 * a former number. Throws for any other slip that could reach the wrong holder of a number.
 */
export async function resolveFormerHolderSlips(
  transaction: Database,
  businessId: string,
  payRun: PayRun,
): Promise<PublishedPaySlip[]> {
  const slipsByExternalId = await loadFormerHolderSlips(transaction, businessId, payRun);
  const matches = payRun.paySlips.map((slip) => slipsByExternalId.get(slip.employeeExternalId));
  const slips = payRun.paySlips.map((slip, index) => {
    const match = matches[index];
    if (!match || !isRepeatedSlip(payRun, slip, match.storedSlip)) return slip;
    return { ...slip, employeeExternalId: match.owner.externalId };
  });
  const formerHolders = matches.map((match) => match?.owner);
  assertCurrentNumbers(slips, formerHolders);
  return slips;
}
