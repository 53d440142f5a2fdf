import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { and, eq, gte, isNull, or, type SQL } from 'drizzle-orm';

import { employees } from '../../models/employees';
import type { BusinessContext } from '../context';

/** Matches the business's employees whose employment has not ended. */
export function buildCurrentEmployeeCondition({ business, now }: BusinessContext): SQL | undefined {
  const today = toBusinessDate(now, business.timezone);
  return and(
    eq(employees.businessId, business.id),
    or(isNull(employees.employmentEndDate), gte(employees.employmentEndDate, today)),
  );
}
