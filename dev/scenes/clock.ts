import { FAKE_POSITIONS } from '../fakes/fakePositions';
import { requireSuccess } from '../harness/apiClient';
import type { Scene, SceneContext } from '../harness/scenes';
import { restartApp } from '../harness/sceneSteps';

/** Presses a clock button at a Sydney time on the scenes' date. */
async function pressButtonAt(
  { phone, setTime }: SceneContext,
  time: string,
  buttonName: string,
): Promise<void> {
  await setTime(`2027-03-10T${time}:00+11:00`);
  await phone.pressButton(buttonName);
  await phone.page.getByRole('button', { name: buttonName, disabled: true }).waitFor();
  await phone.waitUntilIdle();
}

export const scenes: Scene[] = [
  { name: 'home-off', username: '1001' },
  { name: 'home-empty', username: '1012' },
  {
    name: 'home-employment-ended',
    username: '1001',
    prepare: async (context) => {
      const employee = {
        externalId: '1001',
        firstName: 'Priya',
        lastName: 'Nair',
        employmentEndDate: '2027-03-09',
      };
      await requireSuccess(
        context.connector.put('/connector/employees', { employees: [employee] }),
      );
      await restartApp(context);
    },
  },
  {
    name: 'home-out-of-order',
    username: '1001',
    prepare: async (context) => {
      await context.phone.setOnline(false);
      await pressButtonAt(context, '13:15', 'Clock on');
      await context.setTime('2027-03-10T13:12:00+11:00');
      await context.phone.pressButton('Start break');
      await context.phone.getText(/That press may not count/).waitFor();
    },
  },
  {
    name: 'home-on-shift-offline',
    username: '1001',
    prepare: async (context) => {
      await pressButtonAt(context, '08:58', 'Clock on');
      await context.phone.setOnline(false);
      await pressButtonAt(context, '12:30', 'Start break');
      await pressButtonAt(context, '13:00', 'End break');
    },
  },
  {
    name: 'home-on-break-without-location',
    username: '1001',
    prepare: async (context) => {
      await pressButtonAt(context, '08:58', 'Clock on');
      await context.phone.setSwitch('fakeLocation.permission', 'denied');
      await pressButtonAt(context, '12:30', 'Start break');
    },
  },
  {
    name: 'home-location-off',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setSwitch('fakeLocation.isSwitchOn', false);
      await phone.pressButton('Clock on');
      await phone.getText(/Location is off on this phone/).waitFor();
    },
  },
  {
    name: 'home-location-explanation',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setSwitch('fakeLocation.permission', 'undetermined');
      await phone.pressButton('Clock on');
      await phone.getButton('Continue').waitFor();
    },
  },
  {
    name: 'home-longest-toast',
    username: '1001',
    prepare: async (context) => {
      await context.phone.setOnline(false);
      await pressButtonAt(context, '08:58', 'Clock on');
      await pressButtonAt(context, '12:30', 'Start break');
      await pressButtonAt(context, '13:45', 'End break');
      await context.phone.setSwitch('fakeLocation.position', FAKE_POSITIONS['Off site']);
      await context.phone.setSwitch('fakeLocation.permission', 'approximate');
      await pressButtonAt(context, '17:04', 'Clock off');
      await context.phone.getText(/Precise location is off/).waitFor();
    },
  },
  {
    name: 'home-overdue-and-outdated',
    username: '1001',
    prepare: async (context) => {
      await context.phone.page.route('**/clock-events', (route) => route.abort());
      await pressButtonAt(context, '08:58', 'Clock on');
      await pressButtonAt(context, '17:04', 'Clock off');
      await context.setTime('2027-03-18T06:00:00+11:00');
      await context.phone.launchApp();
      await context.phone.getText('Rosters and pay may be outdated').waitFor();
    },
  },
  {
    name: 'home-update-notice',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.page.route('**/me', async (route) => {
        const response = await route.fetch();
        const profile = (await response.json()) as object;
        await route.fulfill({ response, json: { ...profile, role: 'supervisor' } });
      });
      await phone.launchApp();
      await phone.getText('Update Shiftlark').waitFor();
    },
  },
];
