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

/** The SQL form of `toLocationKey`. A query uses only this one: the two lower-case some letters differently. */
export function buildLocationKey(location: SQLWrapper | string): SQL {
  return sql`replace(lower(${location}::text), ' ', '')`;
}

/** Converts the array's text form, which is faster than a subquery over its elements. */
function buildLocationKeys(locations: SQLWrapper): SQL {
  return sql`${buildLocationKey(locations)}::text[]`;
}

export function buildMembershipCondition(
  locations: SQLWrapper,
  location: SQLWrapper | string,
): SQL {
  return sql`${buildLocationKey(location)} = any(${buildLocationKeys(locations)})`;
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
  const managedKey = buildLocationKey(sql`unnest(${employees.managedLocations})`);
  const keys = buildLocationKeys(locations);
  return sql`(${keys} && ${buildLocationKeys(managedLocations)} or not (
    exists (select from ${activeManagers} and ${WHOLE_BUSINESS_MANAGER_CONDITION})
    or ${keys} && array(select ${managedKey} from ${activeManagers})))`;
}

/** True when an available shift at `shiftLocation` is open to an employee who has `locations`. */
export function buildEligibilityCondition(
  locations: SQLWrapper,
  shiftLocation: SQLWrapper | string,
): SQL {
  return sql`(${locations} = '{}' or ${shiftLocation} = ''
    or ${buildMembershipCondition(locations, shiftLocation)})`;
}
