import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, textSchema } from './common';
import { workSiteSchema } from './workSite';

export const MAX_BATCH_EVENT_COUNT = 500;

/** The error code for a batch whose `lastSyncedEventId` the server does not have. */
export const MISSING_EVENTS_ERROR_CODE = 'synced_events_missing';

/** The response header that holds the API's time, which a phone checks its own clock against. */
export const SERVER_TIME_HEADER = 'server-time';

/** The kinds that a button press records. Only the server records `auto_break`. */
export const PRESS_KINDS = ['shift_on', 'break_on', 'break_off', 'shift_off'] as const;
export type PressKind = (typeof PRESS_KINDS)[number];

export const CLOCK_EVENT_KINDS = [...PRESS_KINDS, 'auto_break'] as const;

export const REJECTION_REASONS = [
  'future_timestamp',
  'invalid_order',
  'employment_ended',
  'id_conflict',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(20_000_000).nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export const clockEventInputSchema = z
  .object({
    id: idSchema,
    kind: z.enum(PRESS_KINDS),
    at: instantSchema,
    /** The work period's business date, as the phone fixed it at clock on. */
    date: dateSchema.optional(),
    sequenceNumber: z.int().min(0).max(1e15),
    shiftOnEventId: idSchema,
    shiftId: idSchema.nullable().default(null),
    lat: positionSchema.shape.lat.nullable().default(null),
    lng: positionSchema.shape.lng.nullable().default(null),
    accuracyM: positionSchema.shape.accuracyM.default(null),
    capturedOffline: z.boolean().default(false),
    isLocationMocked: z.boolean().default(false),
    /** Whether the phone's clock was outside the tolerance, at the press or at its sync. */
    hasClockSkew: z.boolean().optional(),
    /** Marks a clock off that nobody pressed. It ends the work period, but only a correction times it. */
    isManualEntry: z.boolean().optional(),
  })
  .refine((event) => (event.lat === null) === (event.lng === null), {
    path: ['lng'],
    error: 'lat and lng must both be set or both be null',
  });
export type ClockEventInput = z.infer<typeof clockEventInputSchema>;

export const clockEventBatchSchema = z.object({
  deviceId: textSchema.min(1).max(100),
  deviceSentAt: instantSchema,
  /** The last event that the server accepted from this phone. A restored database may lack it. */
  lastSyncedEventId: idSchema.nullish(),
  events: z.array(clockEventInputSchema).max(MAX_BATCH_EVENT_COUNT),
});
export type ClockEventBatch = z.infer<typeof clockEventBatchSchema>;

const syncResultSchema = z.object({
  id: idSchema,
  syncState: z.enum(['synced', 'rejected']),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncResponseSchema = z.object({ results: z.array(syncResultSchema) });
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const clockEventSchema = z.object({
  ...clockEventInputSchema.shape,
  kind: z.enum(CLOCK_EVENT_KINDS),
  /** Has no maximum, because an event that the server records follows the phone's last. */
  sequenceNumber: z.int(),
  employeeId: idSchema,
  /** The work period's business date: that of its `shift_on`, or an adjacent one. */
  date: dateSchema,
  /** Set only for `auto_break`. */
  durationMinutes: z.int().nullable(),
  hasClockSkew: z.boolean(),
  /** The business's setting when the event arrived. Undefined for a local event. */
  maxPaidBreakMinutes: z.int().optional(),
  syncState: z.enum(['local', 'synced', 'rejected']),
  rejectionReason: syncResultSchema.shape.rejectionReason,
  /** Null for an event that the server recorded. Undefined for a local event. */
  deviceId: z.string().nullish(),
  /** When a manager confirmed, dismissed or corrected the event. Undefined for a local event. */
  reviewedAt: instantSchema.nullish(),
  /** The site that the position is measured against, as it was when the event arrived. */
  workSite: workSiteSchema.nullish(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;
