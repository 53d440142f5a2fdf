import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { type Database, definePreparedQuery } from '../../data/database';
import type { EmployeeContext } from '../context';
import type { ScopeContext } from './managerScope';

type PlaceholderValues = Record<string, unknown>;

interface PreparableQuery<Result> {
  prepare: (name: string) => { execute: (values: PlaceholderValues) => Result };
}

const business = { id: sql.placeholder('businessId') };
const employeeId = sql.placeholder('employeeId');
const locationScope = {
  managedLocations: sql.placeholder('managedLocations'),
  today: sql.placeholder('today'),
};

const CALLER_VARIANTS = {
  employee: { kind: 'employee', employeeId, locationScope: null },
  manager: { kind: 'manager', employeeId, locationScope: null },
  location_manager: { kind: 'manager', employeeId, locationScope },
} satisfies Record<string, ScopeContext['caller']>;

/** Prepares a hot-path query once for each kind of caller, because their scope conditions differ. */
export function defineScopedQuery<Result>(
  name: string,
  buildQuery: (database: Database, context: ScopeContext) => PreparableQuery<Result>,
): (context: EmployeeContext, values?: PlaceholderValues) => Result {
  const variants = mapValues(CALLER_VARIANTS, (caller, variantName) =>
    definePreparedQuery((database) =>
      buildQuery(database, { business, caller }).prepare(`${name}_as_${variantName}`),
    ),
  );
  return (context, values) => {
    const { caller } = context;
    const getQuery = variants[caller.locationScope ? 'location_manager' : caller.kind];
    return getQuery(context.database).execute({
      ...values,
      ...caller.locationScope,
      businessId: context.business.id,
      employeeId: caller.employeeId,
    });
  };
}
