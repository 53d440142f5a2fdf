import { type DateRange, toBusinessDate } from '@shiftlark/domain/businessDate';

import { fetchDueHours } from '../api/overview';
import { ConnectorError } from '../errors';
import type { ExportSummary } from '../ledger/exportRecords';
import { getDuePayPeriod, getPayPeriod, type PaySchedule } from '../payDay/payPeriod';
import { getToday, type Session } from '../session';

export function getPaySchedule({ configuration }: Session): PaySchedule {
  if (!configuration.payPeriod) throw new ConnectorError('Choose your pay period in Settings.');
  return configuration.payPeriod;
}

/** The period that Today and Pay day open on: the due one if it has hours, or else the current one. */
export async function fetchDefaultPeriod(
  session: Session,
  summaries: ExportSummary[],
): Promise<DateRange> {
  const schedule = getPaySchedule(session);
  const today = getToday(session);
  const exports = summaries.map(({ period, createdAt }) => ({
    period,
    date: toBusinessDate(createdAt, session.business.timezone),
  }));
  const duePeriod = getDuePayPeriod(schedule, today, exports);
  const { readyMinutes } = await fetchDueHours(session, duePeriod.to);
  return readyMinutes === 0 ? getPayPeriod(schedule, today) : duePeriod;
}
