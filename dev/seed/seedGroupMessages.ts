import { randomUUID } from 'node:crypto';

import { addCalendarDays, toInstant } from '@shiftlark/domain/businessDate';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Audience } from '@shiftlark/domain/schemas/groupMessage';
import type { Message } from '@shiftlark/domain/schemas/message';

import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';
import { MANAGER_EXTERNAL_ID, SEED_TIMEZONE } from './staff';

const SEND_TIME = '09:30';

interface SeedGroupMessage {
  /** Earlier than its recipients' threads in seedMessages.ts, which are seeded afterwards. */
  daysAgo: number;
  audience: Audience;
  body: string;
  /** By the recipient's `externalId`. Null if they have not read the message. */
  readTimes: Record<string, string | null>;
}

const GROUP_MESSAGES: SeedGroupMessage[] = [
  {
    daysAgo: 10,
    audience: { kind: 'location', location: 'The Wharf' },
    body: 'The boardwalk is closed for repairs this month. Please come in by the lane.',
    readTimes: {
      1001: '09:41',
      1002: '12:15',
      1004: '09:33',
      1005: '10:02',
      1008: '16:48',
      1009: '09:35',
      1011: '18:20',
    },
  },
  {
    daysAgo: 1,
    audience: { kind: 'selection' },
    body: 'Your new shirts have arrived. Collect them from the office before your next shift.',
    readTimes: { 1004: '09:52', 1005: '13:10', 1007: '15:04', 1008: null, 1010: null },
  },
];

export async function seedGroupMessages({ api, getAccount, today }: SeedContext): Promise<void> {
  for (const { daysAgo, readTimes, ...content } of GROUP_MESSAGES) {
    const date = addCalendarDays(today, -daysAgo);
    const recipientIds = Object.keys(readTimes).map((externalId) => getAccount(externalId).id);
    const input = { ...content, id: randomUUID(), recipientIds };
    api.setCurrentTime(toInstant(date, SEND_TIME, SEED_TIMEZONE));
    await requireSuccess(getAccount(MANAGER_EXTERNAL_ID).post('/group-messages', input));

    for (const [externalId, readTime] of Object.entries(readTimes)) {
      if (readTime === null) continue;
      const recipient = getAccount(externalId);
      api.setCurrentTime(toInstant(date, readTime, SEED_TIMEZONE));
      const { items } = await requireSuccess(recipient.get<Page<Message>>('/messages'));
      await requireSuccess(recipient.post(`/messages/${items[0]?.id}/read`, {}));
    }
  }
}
