import type { Scene } from '../harness/scenes';

const FAIL_TOKEN_READ_SCRIPT = `
  Storage.prototype.getItem = function (key) {
    if (key === 'token') throw new Error('token is unreadable');
    return this[key] ?? null;
  };
`;

export const scenes: Scene[] = [
  { name: 'sign-in' },
  {
    name: 'sign-in-rejected',
    prepare: async ({ phone }) => {
      await phone.fillField('Business code', 'HARBOUR');
      await phone.fillField('E-mail or employee number', 'priya@harbourcoffee.example');
      await phone.fillField('Password', 'wrong-password');
      await phone.pressButton('Sign in');
    },
  },
  {
    name: 'activation-invalid',
    prepare: async ({ phone }) => {
      await phone.pressButton('First time, or forgot your password?');
      await phone.pressButton('Save and sign in');
    },
  },
  {
    name: 'activation-link-signed-in',
    username: '1001',
    prepare: ({ phone }) =>
      phone.setSwitch(
        'services.device.incomingUrl',
        'shiftlark://activate?businessCode=HARBOUR&username=1002&activationCode=K7MQ-2XWD-9HTB',
      ),
  },
  {
    name: 'storage-error',
    prepare: async ({ phone }) => {
      await phone.page.addInitScript(FAIL_TOKEN_READ_SCRIPT);
      await phone.page.reload();
      await phone.getButton('Sign in again').waitFor();
    },
  },
];
