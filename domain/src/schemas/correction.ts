import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { isSameOrAdjacentDate, toBusinessDate } from '../businessDate';
import { MAX_HOURS_BEFORE_SHIFT } from '../hours/shiftMatching';
import { calculateElapsedMinutes, hasOverlap } from '../hours/workPeriod';
import { MAX_BREAK_MINUTES } from './business';
import { createLimitedTextSchema, dateSchema, idSchema, instantSchema } from './common';
import { requestDecisionSchema, requestSchema } from './request';

export const MAX_CORRECTED_WORK_PERIOD_COUNT = 10;
export const MAX_REASON_LENGTH = 500;

const BREAK_MESSAGE = 'Enter whole minutes, or 0 for no break';
const REASON_MESSAGE = 'Give a reason';

const reasonSchema = createLimitedTextSchema(MAX_REASON_LENGTH);

const correctedWorkPeriodSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  breakMinutes: z.int(BREAK_MESSAGE).min(0, BREAK_MESSAGE).max(MAX_BREAK_MINUTES, BREAK_MESSAGE),
});
export type CorrectedWorkPeriod = z.infer<typeof correctedWorkPeriodSchema>;

const correctedStartSchema = z.object({ shiftOnEventId: idSchema, at: instantSchema });
export type CorrectedStart = z.infer<typeof correctedStartSchema>;

/** The shape of a request. `createCorrectionInputSchema` adds the rules that depend on the time. */
export const correctionInputSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** Empty when the employee did not work. */
  workPeriods: z.array(correctedWorkPeriodSchema).max(MAX_CORRECTED_WORK_PERIOD_COUNT),
  reason: reasonSchema.min(1, REASON_MESSAGE),
  /** Defaults to every work period that the server holds for `date`. */
  replacedShiftOnEventIds: z.array(idSchema).max(500).optional(),
  /** Moves one work period's start and replaces nothing, so `workPeriods` must be empty. */
  correctedStart: correctedStartSchema.nullish(),
  /**
   * The date's clock events and corrections that the author saw. A manager's correction conflicts with
   * any other. An employee's correction withdraws a pending one that is listed.
   */
  seenRecordIds: z.array(idSchema).max(2000).optional(),
  /** A manager's correction for another employee applies at once. */
  employeeId: idSchema.optional(),
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

interface BusinessClock {
  timezone: string;
  now: Date;
}

function findWorkPeriodIssue(
  workPeriod: CorrectedWorkPeriod,
  earlierWorkPeriods: CorrectedWorkPeriod[],
  { date, timezone, now }: BusinessClock & { date: string },
): { field: keyof CorrectedWorkPeriod; message: string } | null {
  const { start, end, breakMinutes } = workPeriod;
  const elapsedMinutes = calculateElapsedMinutes(workPeriod);

  const startDate = toBusinessDate(start, timezone);
  if (!isSameOrAdjacentDate(startDate, date))
    return { field: 'start', message: 'Start on the day that you are correcting' };
  if (start > now.toISOString()) return { field: 'start', message: 'This time is still to come' };
  if (elapsedMinutes <= 0) return { field: 'end', message: 'Must be after the start' };
  if (end > now.toISOString()) return { field: 'end', message: 'This time is still to come' };
  if (!isSameOrAdjacentDate(toBusinessDate(end, timezone), startDate))
    return { field: 'end', message: 'Finish on the same day or the next' };
  if (breakMinutes >= elapsedMinutes)
    return { field: 'breakMinutes', message: 'The break must be shorter than the shift' };
  if (earlierWorkPeriods.some((other) => hasOverlap(other, workPeriod)))
    return { field: 'start', message: 'These times overlap another shift' };
  return null;
}

/** The form and the API both validate with this schema. */
export function createCorrectionInputSchema(
  clock: BusinessClock,
): z.ZodType<CorrectionInput, CorrectionInput> {
  return correctionInputSchema.superRefine(({ date, workPeriods, correctedStart }, context) => {
    const addIssue = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });

    // A work period that is clocked on before midnight can belong to tomorrow.
    if (date > toBusinessDate(addHours(clock.now, MAX_HOURS_BEFORE_SHIFT), clock.timezone))
      addIssue(['date'], 'This day is still to come');
    if (correctedStart && correctedStart.at > clock.now.toISOString())
      addIssue(['correctedStart'], 'This time is still to come');
    if (
      correctedStart &&
      !isSameOrAdjacentDate(toBusinessDate(correctedStart.at, clock.timezone), date)
    )
      addIssue(['correctedStart'], 'Start on the day that you are correcting');
    if (correctedStart && workPeriods.length > 0)
      addIssue(['workPeriods'], 'must be empty when correctedStart is set');

    for (const [index, workPeriod] of workPeriods.entries()) {
      const issue = findWorkPeriodIssue(workPeriod, workPeriods.slice(0, index), {
        ...clock,
        date,
      });
      if (issue) addIssue(['workPeriods', index, issue.field], issue.message);
    }
  });
}

export const correctionDecisionSchema = requestDecisionSchema
  .extend({ reason: reasonSchema.optional() })
  .refine(({ status, reason }) => status === 'approved' || Boolean(reason), {
    path: ['reason'],
    error: REASON_MESSAGE,
  });
export type CorrectionDecision = z.infer<typeof correctionDecisionSchema>;

export const correctionSchema = correctionInputSchema
  .omit({ seenRecordIds: true })
  .required({ replacedShiftOnEventIds: true })
  .extend({
    ...requestSchema.shape,
    /** Differs from `employeeId` when a manager entered the correction. */
    createdById: idSchema,
    decidedAt: instantSchema.nullable(),
    decidedByName: z.string().nullable(),
    decisionReason: z.string().nullable(),
  });
export type Correction = z.infer<typeof correctionSchema>;
