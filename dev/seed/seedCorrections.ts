import { randomUUID } from 'node:crypto';

import { addCalendarDays, DAYS_PER_WEEK } from '@shiftlark/domain/businessDate';
import { clockEventInputSchema } from '@shiftlark/domain/schemas/clockEvent';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { CorrectedWorkPeriod, CorrectionDecision } from '@shiftlark/domain/schemas/correction';
import type { Timesheet } from '@shiftlark/domain/schemas/timesheet';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { requireSuccess } from '../harness/apiClient';
import { sendSeedEvents } from './seedClockEvents';
import type { SeedContext } from './SeedContext';
import { HISTORY_WEEK_COUNT, MANAGER_EXTERNAL_ID, VENUE_POSITIONS } from './staff';

const REJECTED_EVENT_EXTERNAL_ID = '1002';
const REQUEST_DELAY_HOURS = 1;
const DECISION_DELAY_HOURS = 3;

interface SeedCorrection {
  externalId: string;
  /** 0 is the employee's last worked day before today. */
  dayIndex: number;
  reason: string;
  getChanges: (clocked: CorrectedWorkPeriod) => Partial<CorrectedWorkPeriod>;
  decision?: CorrectionDecision;
}

const CORRECTIONS: SeedCorrection[] = [
  {
    externalId: '1001',
    dayIndex: 4,
    reason: 'I came in early to set up',
    getChanges: ({ start }) => ({ start: addMinutes(start, -30).toISOString() }),
    decision: { status: 'declined', reason: 'I think that was Wednesday. Can you check?' },
  },
  {
    externalId: '1001',
    dayIndex: 3,
    reason: 'I came in early to set up',
    getChanges: ({ start }) => ({ start: addMinutes(start, -30).toISOString() }),
    decision: { status: 'approved' },
  },
  {
    externalId: '1001',
    dayIndex: 2,
    reason: 'I worked through my break',
    getChanges: () => ({ breakMinutes: 0 }),
  },
  {
    externalId: '1005',
    dayIndex: 0,
    reason: 'I clocked off, then stayed for the milk delivery',
    getChanges: ({ end }) => ({ end: addMinutes(end, 40).toISOString() }),
  },
];

async function getWorkedDay(
  { getAccount, now, today }: SeedContext,
  { externalId, dayIndex }: Pick<SeedCorrection, 'externalId' | 'dayIndex'>,
): Promise<CorrectedWorkPeriod & { date: string }> {
  const from = addCalendarDays(today, -HISTORY_WEEK_COUNT * DAYS_PER_WEEK);
  const { items } = await requireSuccess(
    getAccount(externalId).get<Page<Timesheet>>(
      `/timesheets?from=${from}&to=${addCalendarDays(today, -1)}`,
    ),
  );
  const workedDay = items
    .flatMap(({ date, breakMinutes, workPeriods }) =>
      workPeriods.flatMap(({ start, end }) => (end ? [{ date, start, end, breakMinutes }] : [])),
    )
    .filter(({ end }) => addHours(end, DECISION_DELAY_HOURS) < now)
    .at(-1 - dayIndex);
  if (!workedDay)
    throw new Error(`externalId ${externalId} has no worked day at dayIndex ${dayIndex}`);
  return workedDay;
}

async function seedCorrection(context: SeedContext, correction: SeedCorrection): Promise<void> {
  const { api, getAccount } = context;
  const { externalId, reason, getChanges, decision } = correction;
  const { date, ...clocked } = await getWorkedDay(context, correction);
  const id = randomUUID();
  const workPeriods = [{ ...clocked, ...getChanges(clocked) }];

  api.setCurrentTime(addHours(clocked.end, REQUEST_DELAY_HOURS));
  await requireSuccess(
    getAccount(externalId).post('/timesheet-corrections', { id, date, workPeriods, reason }),
  );
  if (!decision) return;

  api.setCurrentTime(addHours(clocked.end, DECISION_DELAY_HOURS));
  await requireSuccess(
    getAccount(MANAGER_EXTERNAL_ID).post(`/timesheet-corrections/${id}/decision`, decision),
  );
}

/** Sends an unpaired `shift_on` before a closed work period, which the API rejects. */
async function seedRejectedEvent(context: SeedContext): Promise<void> {
  const { start } = await getWorkedDay(context, {
    externalId: REJECTED_EVENT_EXTERNAL_ID,
    dayIndex: 0,
  });
  const id = randomUUID();
  const event = clockEventInputSchema.parse({
    id,
    kind: 'shift_on',
    at: addMinutes(start, -20).toISOString(),
    sequenceNumber: 1,
    shiftOnEventId: id,
    ...VENUE_POSITIONS['The Wharf'],
    accuracyM: 18,
  });
  await sendSeedEvents(context.getAccount(REJECTED_EVENT_EXTERNAL_ID), [event], context.now);
}

export async function seedCorrections(context: SeedContext): Promise<void> {
  await seedRejectedEvent(context);
  for (const correction of CORRECTIONS) await seedCorrection(context, correction);
}
