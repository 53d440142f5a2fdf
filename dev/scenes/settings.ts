import type { BrowserPhone } from '../harness/BrowserPhone';
import type { Scene } from '../harness/scenes';
import { MANAGER } from '../harness/sceneSteps';

async function pressSyncNow(phone: BrowserPhone, expectedResult: RegExp): Promise<void> {
  await phone.pressButton('Sync now');
  await phone.getText(expectedResult).waitFor();
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.getText(/^Shiftlark version/).scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: 'settings',
    username: '1001',
    prepare: ({ phone }) => phone.selectAccountMenuItem('Settings'),
  },
  {
    name: 'settings-late-starts',
    username: MANAGER,
    prepare: async ({ phone }) => {
      await phone.selectAccountMenuItem('Settings');
      await phone.getText('Late starts').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-synced',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.selectAccountMenuItem('Settings');
      await pressSyncNow(phone, /^Everything is up to date/);
    },
  },
  {
    name: 'settings-offline',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.selectAccountMenuItem('Settings');
      await phone.getText('Roster changes').waitFor();
      await phone.setOnline(false);
      await pressSyncNow(phone, /^Can’t reach Shiftlark/);
    },
  },
  {
    name: 'settings-not-downloaded',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setOnline(false);
      await phone.launchApp();
      await phone.selectAccountMenuItem('Settings');
    },
  },
  {
    name: 'settings-notifications-denied',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.setSwitch('fakeNotificationDisplay.permission', 'denied');
      await phone.selectAccountMenuItem('Settings');
      await phone.page.getByRole('switch', { name: 'Available shifts' }).click();
    },
  },
  {
    name: 'settings-render-error',
    username: '1001',
    prepare: async ({ phone }) => {
      // React cannot render an object as text.
      await phone.page.evaluate('devEnvironment.services.device.appVersion = {}');
      await phone.selectAccountMenuItem('Settings');
    },
  },
  {
    name: 'settings-change-password',
    username: '1001',
    prepare: async ({ phone }) => {
      await phone.selectAccountMenuItem('Settings');
      await phone.pressButton('Change password');
      await phone.fillField('Current password', 'wrong password');
      await phone.fillField('New password', 'a new password');
      await phone.pressButton('Save password');
      await phone.getText('That isn’t your current password').waitFor();
    },
  },
];
