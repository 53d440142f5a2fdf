import { listScenes, runScene } from '../dev/harness/scenes';
import { listScreenViolations } from '../dev/harness/screenChecks';
import { expect, test } from './support/fixtures';

/** The scene that shows the most of each screen. `npm run screenshots` checks all the others. */
const SCENE_NAMES = {
  SignIn: 'sign-in-refused',
  Activation: 'activation-invalid',
  Home: 'home-rejected-event',
  Roster: 'roster-week',
  Timesheets: 'timesheets',
  Pay: 'pay',
  Messages: 'messages-manager',
  ShiftDetail: 'roster-shift-changed',
  LeaveDetail: 'roster-unavailable',
  AvailableShift: 'roster-available-detail',
  PostedShifts: 'roster-posted',
  PostShift: 'roster-post-form',
  TimesheetDetail: 'review-correction',
  Correction: 'correction-form',
  EmployeeTimesheets: 'timesheets-of-employee',
  ReviewList: 'review-list',
  PaySlip: 'pay-slip',
  ClockedHours: 'clocked-hours',
  LeaveBalances: 'leave-balances',
  MessageThread: 'messages-thread',
  NewMessage: 'messages-new',
  TeamToday: 'team-today',
  Staff: 'staff',
  StaffMember: 'staff-member-code',
  MyDetails: 'details-rejected',
  EditDetails: 'details-edit-invalid',
  Settings: 'settings',
  ChangePassword: 'settings-change-password',
  Reminders: 'reminders',
  Calendar: 'calendar-on',
};

async function openScene(browser, sceneName, inspect) {
  const scene = (await listScenes()).find(({ name }) => name === sceneName);
  const environment = {
    browser,
    webAppUrl: process.env.E2E_WEB_APP_URL,
    seededDatabase: { url: process.env.E2E_SEEDED_DATABASE_URL },
  };
  await runScene(environment, scene, inspect);
}

test.describe.configure({ mode: 'parallel' });

for (const [screenName, sceneName] of Object.entries(SCENE_NAMES)) {
  test(`the ${screenName} screen has no accessibility violations`, ({ browser }) =>
    openScene(browser, sceneName, async (phone) => {
      expect(await phone.page.evaluate('pageInspector.getScreenName()')).toBe(screenName);
      expect(await listScreenViolations(phone)).toEqual([]);
    }));
}

for (const [navigatorName, sceneName] of [
  ['signed-out', 'sign-in'],
  ['signed-in', 'home-off'],
]) {
  test(`every ${navigatorName} screen has an entry in SCENE_NAMES`, ({ browser }) =>
    openScene(browser, sceneName, async ({ page }) => {
      const screenNames = await page.evaluate('pageInspector.listRegisteredScreens()');

      expect(screenNames).not.toEqual([]);
      expect(screenNames.filter((name) => name !== 'Tabs' && !SCENE_NAMES[name])).toEqual([]);
    }));
}
