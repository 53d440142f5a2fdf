import type { Scene } from '../harness/scenes';

export const scenes: Scene[] = [
  {
    name: 'timesheets',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.openTab('Timesheets');
      await phone.pressButton('Previous week');
    },
  },
  {
    name: 'timesheets-empty',
    username: '1012',
    prepare: ({ phone }) => phone.openTab('Timesheets'),
  },
  {
    name: 'timesheets-not-downloaded',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setOnline(false);
      await phone.openTab('Timesheets');
      await phone.pressButton('Previous week');
    },
  },
];
