import { toWallClock } from '@shiftlark/domain/businessDate';
import { canMoveStart } from '@shiftlark/domain/hours/correction';
import {
  type EnteredTimes,
  resolveEnteredStart,
  resolveEnteredTimes,
} from '@shiftlark/domain/hours/correctionTimes';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import {
  type CorrectedStart,
  type CorrectedWorkPeriod,
  type CorrectionInput,
  createCorrectionInputSchema,
} from '@shiftlark/domain/schemas/correction';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { TIMESHEET_ERROR_MESSAGES } from '../../../formatting/timesheets';

export type StartDraft = CorrectionInput & { correctedStart: CorrectedStart };

export interface WorkPeriodValues extends EnteredTimes {
  breakMinutes: string;
}

export interface CorrectionValues {
  workPeriods: WorkPeriodValues[];
  reason: string;
}

export type CorrectionControl = Control<CorrectionValues, unknown, CorrectionInput>;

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
      suggested: { start, end },
    })),
  };
}

export function toWorkPeriods(
  values: WorkPeriodValues[],
  date: string,
  timezone: string,
): CorrectedWorkPeriod[] {
  return resolveEnteredTimes(values, date, timezone).map(({ start, end, breakMinutes }) => ({
    start,
    end,
    breakMinutes: Number(breakMinutes),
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

/** Like `createFormSchema`, for the form whose `correctedStart` field holds an `HH:mm` time. */
export function createStartFormSchema(
  draft: StartDraft,
  clockEvents: ClockEvent[],
  clock: { timezone: string; now: Date },
): z.ZodType<CorrectionInput, { correctedStart: string; reason: string }> {
  return z
    .transform((values: { correctedStart: string; reason: string }): CorrectionInput => {
      const at = resolveEnteredStart(values.correctedStart, {
        date: draft.date,
        timezone: clock.timezone,
        suggestedStart: draft.correctedStart.at,
      });
      return { ...draft, reason: values.reason, correctedStart: { ...draft.correctedStart, at } };
    })
    .pipe(createCorrectionInputSchema(clock))
    .refine(({ correctedStart }) => correctedStart && canMoveStart(clockEvents, correctedStart), {
      path: ['correctedStart'],
      error: TIMESHEET_ERROR_MESSAGES.start_not_first,
    });
}
