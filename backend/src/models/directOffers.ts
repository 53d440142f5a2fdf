import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { employees } from './employees';
import { shifts } from './shifts';

/** A manager's advance approval of a request by `employeeId`. It lasts while the shift `isCoverNeeded`. */
export const directOffers = pgTable(
  'direct_offers',
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    managerId: uuid()
      .notNull()
      .references(() => employees.id),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.employeeId] })],
);
