import type { Scene } from '../harness/scenes';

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
];
