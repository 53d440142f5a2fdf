import type { BrowserPhone } from '../harness/BrowserPhone';
import type { Scene } from '../harness/scenes';

async function openThread(phone: BrowserPhone, buttonName: string | RegExp): Promise<void> {
  await phone.openTab('Messages');
  await phone.pressButton(buttonName);
}

async function openOwnThread(phone: BrowserPhone): Promise<void> {
  await openThread(phone, /^Management/);
  await phone.getText('Thank you! 🙏').waitFor();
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
    prepare: async ({ phone }) => {
      await phone.setOnline(false);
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
