import { dateSchema } from '@shiftlark/domain/schemas/common';
import { WEEKDAYS } from '@shiftlark/domain/weekdays';
import { z } from 'zod';

const MAX_CATEGORY_COUNT = 30;
const DAY_NAMES = [...WEEKDAYS, 'holiday'] as const;
const TIME_MESSAGE = 'must be a time on the 24-hour clock, such as "07:00" or "19:30"';
const TEXT_MESSAGE = 'must be text of 1 to 100 characters';

const labelSchema = z.string(TEXT_MESSAGE).trim().min(1).max(100);

function createHoursSchema(maxHours: number): z.ZodNumber {
  return z.number(`must be a number of hours from 0 to ${maxHours}`).min(0).max(maxHours);
}

const conditionsSchema = z.strictObject({
  days: z
    .array(
      z
        .string()
        .toLowerCase()
        .pipe(z.enum(DAY_NAMES, `must be one of ${DAY_NAMES.join(', ')}`)),
      'must be a list such as ["sat", "sun"]',
    )
    .optional(),
  from: z
    .string(TIME_MESSAGE)
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .optional(),
  to: z
    .string(TIME_MESSAGE)
    .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/)
    .optional(),
  isOvertime: z.boolean('must be true or false').optional(),
  afterOvertimeHours: createHoursSchema(24).optional(),
  afterWorkedHours: createHoursSchema(24).optional(),
});
export const CONDITION_NAMES = conditionsSchema.keyof().options;

const categoryRuleSchema = conditionsSchema
  .extend({ name: labelSchema, code: labelSchema.optional(), unitsName: labelSchema.optional() })
  .refine(({ from, to }) => !from === !to, 'needs both "from" and "to", or neither')
  .refine(({ from, to }) => !from || from !== to, '"from" and "to" must be different times');
export type CategoryRule = z.infer<typeof categoryRuleSchema>;

export const groupRulesSchema = z.strictObject({
  dailyOvertimeHours: createHoursSchema(24).positive('must be more than 0').optional(),
  weeklyOvertimeHours: createHoursSchema(168).positive('must be more than 0').optional(),
  overtimeDay: z
    .enum(['timesheet', 'calendar'], 'must be "timesheet" or "calendar"')
    .default('timesheet'),
  categories: z
    .array(categoryRuleSchema, `must be a list of 1 to ${MAX_CATEGORY_COUNT} categories`)
    .min(1)
    .max(MAX_CATEGORY_COUNT),
});
export type GroupRules = z.infer<typeof groupRulesSchema>;

/** Everything that categorizes one employee's minutes. */
export const ruleTableSchema = groupRulesSchema.extend({ holidays: z.array(dateSchema) });
export type RuleTable = z.infer<typeof ruleTableSchema>;
