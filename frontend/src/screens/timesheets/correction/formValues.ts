import { addCalendarDays, toInstant, toWallClock } from '@shiftlark/domain/businessDate';
import {
  type CorrectedWorkPeriod,
  type CorrectionInput,
  createCorrectionInputSchema,
} from '@shiftlark/domain/schemas/correction';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** A work period as its fields hold it. The times are `HH:mm`. */
export interface WorkPeriodValues {
  start: string;
  end: string;
  breakMinutes: string;
}

export interface CorrectionValues {
  workPeriods: WorkPeriodValues[];
  reason: string;
}

export type CorrectionControl = Control<CorrectionValues, unknown, CorrectionInput>;

export function isOvernight({ start, end }: Pick<WorkPeriodValues, 'start' | 'end'>): boolean {
  return end < start;
}

export function toFormValues(
  { workPeriods, reason }: CorrectionInput,
  timezone: string,
): CorrectionValues {
  return {
    reason,
    workPeriods: workPeriods.map(({ start, end, breakMinutes }) => ({
      start: toWallClock(start, timezone).time,
      end: toWallClock(end, timezone).time,
      breakMinutes: String(breakMinutes),
    })),
  };
}

export function toWorkPeriods(
  values: WorkPeriodValues[],
  date: string,
  timezone: string,
): CorrectedWorkPeriod[] {
  return values.map((value) => ({
    start: toInstant(date, value.start, timezone),
    end: toInstant(isOvernight(value) ? addCalendarDays(date, 1) : date, value.end, timezone),
    breakMinutes: Number(value.breakMinutes),
  }));
}

/** Merges the fields into `draft` and applies the API's schema, whose paths are the fields' names. */
export function createFormSchema(
  draft: CorrectionInput,
  clock: { timezone: string; now: Date },
): z.ZodType<CorrectionInput, CorrectionValues> {
  return z
    .transform(({ workPeriods, reason }: CorrectionValues): CorrectionInput => ({
      ...draft,
      reason,
      workPeriods: toWorkPeriods(workPeriods, draft.date, clock.timezone),
    }))
    .pipe(createCorrectionInputSchema(clock));
}
