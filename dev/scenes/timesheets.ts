import { timesheets } from '@shiftlark/backend/models/timesheets';

import type { Scene, SceneContext } from '../harness/scenes';

type ButtonName = string | RegExp;

async function pressButtons({ phone }: SceneContext, buttonNames: ButtonName[]): Promise<void> {
  for (const name of buttonNames) await phone.getButton(name).first().click();
}

function defineTimesheetScene(name: string, ...buttonNames: ButtonName[]): Scene {
  return {
    name,
    username: '1001',
    prepare: async (context) => {
      await context.phone.openTab('Timesheets');
      await pressButtons(context, buttonNames);
    },
  };
}

function defineReviewScene(name: string, ...buttonNames: ButtonName[]): Scene {
  return {
    name,
    username: '1003',
    prepare: (context) => pressButtons(context, [/To review/, ...buttonNames]),
  };
}

function extendScene(scene: Scene, prepare: (context: SceneContext) => Promise<unknown>): Scene {
  return {
    ...scene,
    prepare: async (context) => {
      await scene.prepare?.(context);
      await prepare(context);
    },
  };
}

async function missClockOff({ phone, setTime }: SceneContext): Promise<void> {
  await setTime('2027-03-10T08:58:00+11:00');
  await phone.pressButton('Clock on');
  await phone.getText('Sent').waitFor();
  await setTime('2027-03-11T06:55:00+11:00');
  await phone.getText('Did you forget to clock off?').waitFor();
}

export const scenes: Scene[] = [
  defineTimesheetScene('timesheets', 'Previous week'),
  { ...defineTimesheetScene('timesheets-empty'), username: '1012' },
  extendScene(defineTimesheetScene('timesheets-not-downloaded'), async ({ phone }) => {
    await phone.setOnline(false);
    await phone.pressButton('Previous week');
  }),
  {
    name: 'timesheets-exported',
    username: '1001',
    prepare: async (context) => {
      await context.api.database.update(timesheets).set({ status: 'exported' });
      await context.phone.openTab('Timesheets');
      await pressButtons(context, ['Previous week', 'Previous week']);
    },
  },
  extendScene(defineTimesheetScene('timesheets-not-clocked'), async ({ phone, setTime }) => {
    await setTime('2027-03-10T19:00:00+11:00');
    await phone.getText('Not clocked').waitFor();
  }),
  {
    name: 'timesheets-of-employee',
    username: '1003',
    prepare: (context) => pressButtons(context, ['Staff', /Mia Rossi/, 'View timesheets']),
  },
  extendScene(defineTimesheetScene('timesheet-not-clocked'), async ({ phone, setTime }) => {
    await setTime('2027-03-10T19:00:00+11:00');
    await phone.pressButton(/Not clocked/);
  }),
  defineTimesheetScene('timesheet-detail', /break/, /pm Clocked off/),
  defineTimesheetScene('timesheet-pending', 'Previous week', /In review/),
  defineTimesheetScene('timesheet-approved', 'Previous week', /^8:31 am/),
  defineTimesheetScene('timesheet-declined', 'Previous week', /^8:55 am/),
  {
    name: 'timesheet-open-without-location',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setSwitch('fakeLocation.permission', 'denied');
      await phone.setOnline(false);
      await phone.pressButton('Clock on');
      await phone.openTab('Timesheets');
      await phone.pressButton(/Not synced/);
    },
  },
  defineTimesheetScene('correction-form', /break/, 'Request a correction'),
  defineTimesheetScene(
    'correction-errors',
    /break/,
    'Request a correction',
    /Add another shift/,
    'Send to manager',
  ),
  defineTimesheetScene('correction-no-work', /break/, 'Request a correction', /I did not work/),
  extendScene(
    defineTimesheetScene('correction-queued', /break/, 'Request a correction'),
    async (context) => {
      await context.phone.setOnline(false);
      await pressButtons(context, [/I worked through my break/, 'Send to manager']);
    },
  ),
  extendScene(
    defineTimesheetScene('correction-refused', /break/, 'Request a correction'),
    async (context) => {
      context.api.setCurrentTime('2027-03-08T12:00:00+11:00');
      await pressButtons(context, [/I worked through my break/, 'Send to manager']);
      await context.phone.getText('Not sent').waitFor();
    },
  ),
  {
    name: 'timesheet-in-progress',
    username: '1001',
    prepare: async (context) => {
      await context.phone.pressButton('Clock on');
      await context.phone.openTab('Timesheets');
      await context.phone.pressButton(/In progress/);
    },
  },
  { name: 'home-missed-press', username: '1001', prepare: missClockOff },
  extendScene(
    { name: 'correction-missed-press', username: '1001', prepare: missClockOff },
    ({ phone }) => phone.pressButton('Enter the real times'),
  ),
  { name: 'home-rejected-event', username: '1002' },
  { ...defineTimesheetScene('timesheets-problem'), username: '1002' },
  defineReviewScene('review-list'),
  {
    name: 'review-empty',
    username: '1003',
    prepare: async ({ phone }) => {
      await phone.page.route('**/review-items', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
      );
      await phone.pressButton(/To review/);
    },
  },
  defineReviewScene('review-correction', /Mia Rossi/),
  defineReviewScene('review-decline', /Mia Rossi/, 'Decline', 'Decline correction'),
  defineReviewScene('review-flagged', /Jun Lee/),
  defineReviewScene('review-rejected', /Tom Okafor/),
  defineReviewScene('review-missed-clock-off', /Ben Taufa/),
  defineReviewScene('review-manager-correction', /Ben Taufa/, 'Correct these times'),
];
