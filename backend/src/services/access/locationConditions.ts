// The SQL that managerScope.ts composes. No subquery here is correlated: its `employees` shadows an
// outer one, and PostgreSQL evaluates it once per statement.

import { eq, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { employees } from '../../models/employees';

/** A business on one of its business dates. */
export interface BusinessDay {
  businessId: string | Placeholder;
  today: string | Placeholder;
}

export const WHOLE_BUSINESS_MANAGER_CONDITION = sql`(${employees.role} = 'manager' and ${employees.managedLocations} = '{}')`;

export function toTextArray(values: string[] | Placeholder): SQL {
  return sql`${sql.param(values)}::text[]`;
}

/** PostgreSQL makes every key, because JavaScript lower-cases some letters differently. */
export function toLocationKeys(locations: SQLWrapper): SQL {
  return sql`lower(${locations}::text)::text[]`;
}

/** True when two arrays have a location in common, in any letter case. */
export function buildOverlapCondition(left: SQLWrapper, right: SQLWrapper): SQL {
  return sql`(${toLocationKeys(left)} && ${toLocationKeys(right)})`;
}

export function buildEmployedCondition({ businessId, today }: BusinessDay): SQL {
  return sql`(${eq(employees.businessId, businessId)}
    and (${employees.employmentEndDate} is null or ${employees.employmentEndDate} >= ${today}))`;
}

/** Matches the current employees who can sign in. */
export function buildActiveCondition(day: BusinessDay): SQL {
  return sql`(${buildEmployedCondition(day)} and not ${employees.isSuspended})`;
}

export function buildActiveManagerCondition(day: BusinessDay): SQL {
  return sql`(${buildActiveCondition(day)} and ${employees.role} = 'manager')`;
}

/**
 * True when a manager of `managedLocations` reaches an employee or shift that has `locations`: the
 * arrays overlap, or no active manager has the whole business or any of `locations`.
 */
export function buildReachCondition(
  day: BusinessDay,
  managedLocations: SQLWrapper,
  locations: SQLWrapper,
): SQL {
  const activeManagers = sql`${employees} where ${buildActiveManagerCondition(day)}`;
  const allManagedKeys = sql`array(select lower(unnest(${employees.managedLocations})) from ${activeManagers})`;
  return sql`(${buildOverlapCondition(managedLocations, locations)} or not (
    exists (select from ${activeManagers} and ${WHOLE_BUSINESS_MANAGER_CONDITION})
    or ${toLocationKeys(locations)} && ${allManagedKeys}))`;
}

/** True when an available shift at `shiftLocation` is open to an employee who has `locations`. */
export function buildEligibilityCondition(
  locations: SQLWrapper,
  shiftLocation: SQLWrapper | string,
): SQL {
  return sql`(${locations} = '{}' or ${shiftLocation} = ''
    or lower(${shiftLocation}) = any(${toLocationKeys(locations)}))`;
}
