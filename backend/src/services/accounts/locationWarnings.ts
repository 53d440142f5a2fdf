import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { toLocationKey } from '@shiftlark/domain/location';
import { formatFullName } from '@shiftlark/domain/personName';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { PublishWarning } from '@shiftlark/domain/schemas/publish';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte, ne } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Database } from '../../data/database';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';

const ROSTER_HISTORY_DAY_COUNT = 90;

interface KnownKeys {
  /** Empty before the first roster, when no spelling can be checked. */
  rosterKeys: Set<string>;
  staffKeys: Set<string>;
}

type Problem = Omit<PublishWarning, 'rowIndex'>;

async function loadRosterKeys(
  transaction: Database,
  { business, now }: BusinessContext,
): Promise<Set<string>> {
  const rows = await transaction
    .selectDistinct({ location: shifts.location })
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        gte(shifts.start, subDays(now, ROSTER_HISTORY_DAY_COUNT).toISOString()),
        ne(shifts.location, ''),
      ),
    );
  return new Set(rows.map(({ location }) => toLocationKey(location)));
}

function listProblems(employee: Employee, { rosterKeys, staffKeys }: KnownKeys): Problem[] {
  const { role, locations, managedLocations } = employee;
  const name = formatFullName(employee);
  const problems = [...locations, ...managedLocations].flatMap((location) => {
    const [key, quotedLocation] = [toLocationKey(location), JSON.stringify(location)];
    if (rosterKeys.size > 0 && !rosterKeys.has(key)) {
      const message = `No shift is at ${quotedLocation}. Check that the roster spells it the same way`;
      return { code: 'unknown_location', message };
    }
    if (staffKeys.has(key)) return [];
    const message = `${name} manages ${quotedLocation}, but nobody has it in Locations`;
    return { code: 'location_without_staff', message };
  });
  if (role !== 'manager' && managedLocations.length > 0)
    problems.push({
      code: 'not_a_manager',
      message: `${name} is not a manager, so Manages is unused`,
    });
  return problems;
}

/**
 * Reports each probable mistake in the locations of `publishedEmployees`, which are in row order, at
 * its first row. `allEmployees` are the business's, as the publish leaves them.
 */
export async function listLocationWarnings(
  transaction: Database,
  context: BusinessContext,
  publishedEmployees: Employee[],
  allEmployees: Employee[],
): Promise<PublishWarning[]> {
  const today = toBusinessDate(context.now, context.business.timezone);
  const rows = [...publishedEmployees.entries()].filter(
    ([, employee]) =>
      isEmployedOn(employee, today) &&
      (employee.locations.length > 0 || employee.managedLocations.length > 0),
  );
  if (rows.length === 0) return [];

  const knownKeys = {
    rosterKeys: await loadRosterKeys(transaction, context),
    staffKeys: new Set(allEmployees.flatMap(({ locations }) => locations.map(toLocationKey))),
  };
  const warnings = rows.flatMap(([rowIndex, employee]) =>
    listProblems(employee, knownKeys).map((problem) => ({ ...problem, rowIndex })),
  );
  return uniqBy(warnings, ({ message }) => message);
}
