import { addCalendarDays, getWeekRange } from '@shiftlark/domain/businessDate';

import { runPayDayExport } from '../harness/payDayExport';
import { PAY_DELAY_DAYS } from './samplePay';
import type { SeedContext } from './SeedContext';

/** Exports the weeks with a pay date on or before `today`. */
export async function seedExports({ business, today }: SeedContext): Promise<void> {
  const firstUnpaidWeek = getWeekRange(addCalendarDays(today, 1 - PAY_DELAY_DAYS), 1);
  await runPayDayExport(business.connector, addCalendarDays(firstUnpaidWeek.from, -1));
}
