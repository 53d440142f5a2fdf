import { calculateMinutesBetween } from '@shiftlark/domain/duration';
import { toInterval } from '@shiftlark/domain/roster/shiftTimes';
import { dateSchema, timeOfDaySchema } from '@shiftlark/domain/schemas/common';
import { z } from 'zod';

import { ConnectorError } from '../../errors';
import { calculatePayAmounts } from '../../payroll/calculatePayAmounts';
import type { PayCalendar } from '../../payroll/payCalendar';
import { type PayAmount, sumByCategory } from '../../payroll/payLine';
import type { RuleTable } from '../../payroll/ruleTable';
import type { FormValues } from '../views/components/fields';

const sampleShiftSchema = z.object({
  date: dateSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  breakMinutes: z.coerce.number().int().min(0),
});

export function getSampleValues(date: string): FormValues {
  return { date, startTime: '14:00', endTime: '23:00', breakMinutes: '30' };
}

/** Categorizes the shift in `values` as the first shift of a week. */
export function categorizeSampleShift(
  values: FormValues,
  ruleTable: RuleTable,
  calendar: PayCalendar,
): PayAmount[] {
  const shift = sampleShiftSchema.safeParse(values).data;
  if (!shift)
    throw new ConnectorError('Give the shift a date, a start, an end and a break of 0 or more.');
  const { date, breakMinutes } = shift;
  const { start, end } = toInterval(shift, calendar.timezone);
  if (breakMinutes >= calculateMinutesBetween(start, end)) {
    throw new ConnectorError('The break must be shorter than the shift.');
  }

  const workPeriods = [{ start, end, breakMinutes, breaks: [], role: null, location: null }];
  const amountsByDate = calculatePayAmounts([{ date, workPeriods, ruleTable }], calendar);
  return sumByCategory(amountsByDate.get(date) ?? []);
}
