import type { BrowserPhone } from '../harness/BrowserPhone';
import type { Scene } from '../harness/scenes';

async function openCalendarScreen(phone: BrowserPhone): Promise<void> {
  await phone.selectAccountMenuItem('Settings');
  await phone.pressButton(/^Calendar link/);
}

function defineSubscribedScene(name: string, prepare?: Scene['prepare']): Scene {
  return {
    name,
    username: '1001',
    prepare: async (context) => {
      await openCalendarScreen(context.phone);
      await context.phone.pressButton('Turn on calendar link');
      await context.phone.getButton('Add to calendar').waitFor();
      await prepare?.(context);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'calendar-off', username: '1001', prepare: ({ phone }) => openCalendarScreen(phone) },
  defineSubscribedScene('calendar-on'),
  defineSubscribedScene('calendar-replace', ({ phone }) => phone.pressButton('Get a new link')),
  defineSubscribedScene('calendar-revoke', ({ phone }) =>
    phone.pressButton('Turn off calendar link'),
  ),
  defineSubscribedScene('calendar-without-token', async ({ phone }) => {
    await phone.page.evaluate(
      "devEnvironment.services.secureStorage.removeItem('calendarSubscription')",
    );
    await phone.launchApp();
    await openCalendarScreen(phone);
  }),
];
