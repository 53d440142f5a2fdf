import { type Business, DEFAULT_HOURS_SETTINGS } from '@shiftlark/domain/schemas/business';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const businesses = pgTable('businesses', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  // Stored in upper case, so that uniqueness ignores case as sign-in does.
  code: text().notNull().unique(),
  timezone: text().notNull(),
  taxNumber: text(),
  currency: text().notNull().default('AUD'),
  countryCode: text().$type<Business['countryCode']>().notNull().default('AU'),
  weekStartsOn: integer().notNull().default(1),
  defaultBreakThresholdMinutes: integer().notNull().default(0),
  maxPaidBreakMinutes: integer().notNull().default(DEFAULT_HOURS_SETTINGS.maxPaidBreakMinutes),
  maxMinutesOutsideRoster: integer()
    .notNull()
    .default(DEFAULT_HOURS_SETTINGS.maxMinutesOutsideRoster),
  maxUnrosteredMinutes: integer().notNull().default(DEFAULT_HOURS_SETTINGS.maxUnrosteredMinutes),
  canManagersFillPublishedShifts: boolean().notNull().default(true),
  connectorKeyHash: text().notNull().unique('businesses_connector_key_hash_unique'),
  connectorLastSeen: instant(),
});
