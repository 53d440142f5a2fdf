import { z } from 'zod';

const REMINDER_KINDS = ['shift_start', 'clock_off', 'long_break'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderSettingsSchema = z.object({
  isEnabled: z.record(z.enum(REMINDER_KINDS), z.boolean()),
  /** How long before a shift its reminder is due. */
  leadMinutes: z.int().positive(),
  /** How long a break runs before its reminder is due. */
  breakMinutes: z.int().positive(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: { shift_start: true, clock_off: true, long_break: true },
  leadMinutes: 60,
  breakMinutes: 45,
};
