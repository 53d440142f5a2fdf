import { isSamePaySlipContent } from '@shiftlark/domain/paySlipComparison';
import type { PayRunPublish } from '@shiftlark/domain/schemas/paySlip';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { paySlips } from '../../models/paySlips';

const formerExternalId = sql<string>`coalesce(${employees.releasedExternalId}, ${employees.lastPublished} ->> 'previousExternalId')`;

/**
 * Returns the run's slips, with the owner's current number on each that repeats a stored slip under
 * its owner's former number. Publishing an old run again would otherwise show it to the new holder.
 */
export async function redirectFormerHolderSlips(
  transaction: Database,
  businessId: string,
  { externalId, paySlips: publishedSlips, ...dates }: PayRunPublish & { externalId: string },
): Promise<PayRunPublish['paySlips']> {
  const rows = await transaction
    .select({ storedSlip: paySlips, currentExternalId: employees.externalId, formerExternalId })
    .from(paySlips)
    .innerJoin(employees, eq(employees.id, paySlips.employeeId))
    .where(
      and(
        eq(paySlips.businessId, businessId),
        eq(paySlips.payRunExternalId, externalId),
        isNotNull(formerExternalId),
      ),
    );
  const listedExternalIds = new Set(publishedSlips.map((slip) => slip.employeeExternalId));
  const unlistedRows = rows.filter((row) => !listedExternalIds.has(row.currentExternalId));

  return publishedSlips.map((slip) => {
    const match = unlistedRows.find((row) => {
      if (row.formerExternalId !== slip.employeeExternalId) return false;
      const yearToDate = slip.yearToDate ?? row.storedSlip.yearToDate;
      return isSamePaySlipContent({ ...slip, ...dates, yearToDate }, row.storedSlip);
    });
    return match ? { ...slip, employeeExternalId: match.currentExternalId } : slip;
  });
}
