import { randomUUID } from 'node:crypto';

import type { Page } from '@shiftlark/domain/schemas/common';
import type { StaffMember } from '@shiftlark/domain/schemas/staff';

import { requireSuccess } from '../harness/apiClient';
import type { BrowserPhone } from '../harness/BrowserPhone';
import { createSeededClient, type Scene, type SceneContext } from '../harness/scenes';
import { discardDownloads } from '../harness/sceneSteps';

async function openThread(phone: BrowserPhone, buttonName: string | RegExp): Promise<void> {
  await phone.openTab('Messages');
  await phone.pressButton(buttonName);
}

async function openOwnThread(phone: BrowserPhone): Promise<void> {
  await openThread(phone, /^Management/);
  await phone.getText('Thank you!').waitFor();
}

async function sendMessage(phone: BrowserPhone): Promise<void> {
  await phone.fillField('Message', 'My train is delayed. I’ll be about 10 minutes late.');
  await phone.pressButton('Send');
}

async function sendMessageOffline(phone: BrowserPhone): Promise<void> {
  await openOwnThread(phone);
  await phone.setOnline(false);
  await sendMessage(phone);
}

async function sendManagerReply({ api }: SceneContext): Promise<void> {
  const manager = await createSeededClient(api, '1003');
  const { items } = await requireSuccess(manager.get<Page<StaffMember>>('/staff?search=Priya'));
  const message = { id: randomUUID(), threadEmployeeId: items[0]?.id, body: 'Can you start at 8?' };
  await requireSuccess(manager.post('/messages', message));
}

export const scenes: Scene[] = [
  { name: 'messages', username: '1001', prepare: ({ phone }) => phone.openTab('Messages') },
  { name: 'messages-empty', username: '1012', prepare: ({ phone }) => phone.openTab('Messages') },
  { name: 'messages-manager', username: '1003', prepare: ({ phone }) => phone.openTab('Messages') },
  {
    name: 'messages-new',
    username: '1003',
    prepare: ({ phone }) => openThread(phone, 'New message'),
  },
  {
    name: 'messages-unsent',
    username: '1001',
    prepare: async ({ phone }) => {
      await sendMessageOffline(phone);
      await phone.pressButton('Back');
    },
  },
  { name: 'messages-thread', username: '1001', prepare: ({ phone }) => openOwnThread(phone) },
  {
    name: 'messages-thread-readers',
    username: '1001',
    prepare: async ({ phone }) => {
      await openOwnThread(phone);
      await phone.pressButton(/can read this/);
    },
  },
  {
    name: 'messages-thread-scrolled-up',
    username: '1001',
    prepare: async (context) => {
      const { phone } = context;
      await openOwnThread(phone);
      await phone.page.getByRole('heading').last().scrollIntoViewIfNeeded();
      await phone.waitUntilIdle();
      await sendManagerReply(context);
      await phone.getButton('New messages').waitFor();
    },
  },
  {
    name: 'messages-thread-empty',
    username: '1012',
    prepare: ({ phone }) => openThread(phone, 'New message'),
  },
  {
    name: 'messages-thread-unsent',
    username: '1001',
    prepare: async ({ phone }) => {
      await sendMessageOffline(phone);
      await phone.pressButton('Back');
      await phone.pressButton('View');
    },
  },
  {
    name: 'messages-thread-not-downloaded',
    username: '1001',
    prepare: async (context) => {
      const { phone } = context;
      await phone.setOnline(false);
      await discardDownloads(context);
      await openThread(phone, 'New message');
      await sendMessage(phone);
    },
  },
  {
    name: 'messages-thread-too-long',
    username: '1003',
    prepare: async ({ phone }) => {
      await openThread(phone, /^Alexandra/);
      await phone.fillField('Message', 'Thanks again. '.repeat(73));
    },
  },
  {
    name: 'messages-thread-only-manager',
    username: '1003',
    prepare: async ({ phone }) => {
      await openThread(phone, 'New message');
      await phone.pressButton(/^Grace Chen/);
    },
  },
];
