import { FAKE_POSITIONS } from '../fakes/fakePositions';
import type { Scene, SceneContext } from '../harness/scenes';

/** Syncs an on-site clock event, then queues an uncertain and an off-site event offline. */
async function recordEventsAtThreeDistances({ phone, setTime }: SceneContext): Promise<void> {
  await phone.pressButton('Clock on');
  await phone.getText('Sent').waitFor();
  await phone.setOnline(false);

  await setTime('2027-03-10T13:30:00+11:00');
  await phone.setSwitch('fakeLocation.position', {
    ...FAKE_POSITIONS['The Wharf'],
    accuracyM: 450,
  });
  await phone.pressButton('Start break');
  // A coarse fix is kept only when the wait for a better one times out.
  await phone.page.clock.fastForward(10_000);
  await phone.getText(/^About \d+\sm/).waitFor();

  await setTime('2027-03-10T14:00:00+11:00');
  await phone.setSwitch('fakeLocation.position', FAKE_POSITIONS['Off site']);
  await phone.pressButton('End break');
  await phone.getText(/^Off site, /).waitFor();
}

export const scenes: Scene[] = [
  { name: 'work-site-home', username: '1001', prepare: recordEventsAtThreeDistances },
  {
    name: 'work-site-review',
    username: '1003',
    prepare: async ({ phone }) => {
      await phone.openManagerTool('Hours to review');
      await phone.pressButton(/Aisha Rahman/);
    },
  },
  {
    name: 'work-site-team',
    username: '1003',
    prepare: async ({ phone }) => {
      await phone.pressButton('Team today');
      await phone.page.getByRole('searchbox').fill('aisha');
      await phone.pressButton('Clocked on: Aisha Rahman');
    },
  },
];
