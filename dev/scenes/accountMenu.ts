import type { Scene } from '../harness/scenes';

export const scenes: Scene[] = [
  {
    name: 'account-menu-long-name',
    username: '1011',
    prepare: ({ phone }) => phone.pressButton('Account menu'),
  },
];
