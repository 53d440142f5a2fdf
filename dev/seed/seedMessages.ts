import { randomUUID } from 'node:crypto';

import { addCalendarDays, toInstant } from '@shiftlark/domain/businessDate';

import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';
import { MANAGER_EXTERNAL_ID, SEED_TIMEZONE } from './staff';

/** `daysAgo` is at least 1, so that no message is in the future at any hour. */
type SeedMessage = [daysAgo: number, time: string, side: 'employee' | 'manager', body: string];

interface SeedThread {
  externalId: string;
  /** How many of the last messages stay unread. */
  unreadCount: number;
  messages: SeedMessage[];
}

const THREADS: SeedThread[] = [
  {
    externalId: '1001',
    unreadCount: 1,
    messages: [
      [9, '15:20', 'employee', 'Hi Grace, could I get a second apron? Mine has torn.'],
      [9, '15:42', 'manager', 'Of course. There’s one in the office with your name on it.'],
      [9, '15:44', 'employee', 'Thank you!'],
      [1, '12:05', 'employee', 'I’m free for extra weekend shifts next month, if any come up.'],
      [1, '15:31', 'manager', 'Good to know. I’ll post them under Available shifts.'],
    ],
  },
  {
    externalId: '1002',
    unreadCount: 2,
    messages: [
      [1, '21:08', 'employee', 'The card reader at The Wharf keeps dropping out.'],
      [1, '21:10', 'employee', 'I’ve left the spare one charging behind the bar.'],
    ],
  },
  {
    externalId: '1006',
    unreadCount: 0,
    messages: [
      [3, '10:15', 'manager', 'Your food safety certificate is due for renewal. Shall I book it?'],
      [3, '12:20', 'employee', 'Yes please. Any afternoon suits me.'],
      [3, '13:02', 'manager', 'Booked. The details are on the kitchen noticeboard.'],
    ],
  },
  {
    externalId: '1011',
    unreadCount: 0,
    messages: [
      [6, '08:30', 'manager', 'Thanks for covering the early start at such short notice.'],
      [6, '09:12', 'employee', 'No worries, happy to help.'],
    ],
  },
];

async function seedThread(
  { api, getAccount, today }: SeedContext,
  { externalId, unreadCount, messages }: SeedThread,
): Promise<void> {
  const employee = getAccount(externalId);
  const manager = getAccount(MANAGER_EXTERNAL_ID);

  for (const [index, [daysAgo, time, side, body]] of messages.entries()) {
    const [sender, recipient] = side === 'employee' ? [employee, manager] : [manager, employee];
    const id = randomUUID();
    api.setCurrentTime(toInstant(addCalendarDays(today, -daysAgo), time, SEED_TIMEZONE));
    await requireSuccess(sender.post('/messages', { id, body, threadEmployeeId: employee.id }));
    if (index < messages.length - unreadCount)
      await requireSuccess(recipient.post(`/messages/${id}/read`, {}));
  }
}

export async function seedMessages(context: SeedContext): Promise<void> {
  for (const thread of THREADS) await seedThread(context, thread);
}
