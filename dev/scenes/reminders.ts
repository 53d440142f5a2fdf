import type { Scene, SceneContext } from '../harness/scenes';

async function openReminders({ phone }: SceneContext): Promise<void> {
  await phone.selectAccountMenuItem('Settings');
  await phone.pressButton(/^Reminders/);
}

export const scenes: Scene[] = [
  { name: 'reminders', username: '1001', prepare: openReminders },
  {
    name: 'reminders-lead-time',
    username: '1001',
    prepare: async (context) => {
      await openReminders(context);
      await context.phone.pressButton(/before it starts/);
    },
  },
  {
    name: 'reminders-android-14',
    username: '1001',
    prepare: async (context) => {
      await context.phone.setSwitch('fakeNotificationDisplay.isAndroid14', true);
      await openReminders(context);
    },
  },
  {
    name: 'reminders-notifications-denied',
    username: '1001',
    prepare: async (context) => {
      await context.phone.setSwitch('fakeNotificationDisplay.permission', 'denied');
      await openReminders(context);
      await context.phone.page.getByRole('switch', { name: 'Long break' }).click();
    },
  },
];
