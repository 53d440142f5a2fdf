import { listScenes, openScene, runWithSceneContext } from '../dev/harness/scenes';
import { listScreenViolations } from '../dev/harness/screenChecks';
import { expect, test } from './support/fixtures';

// One scene for each screen. `npm run screenshots` checks all the others.
// The scenes of a group have one username and share a phone, because a new phone is slow to start.
const SIGNED_OUT_SCENES = {
  SignIn: 'sign-in-rejected',
  Activation: 'activation-invalid',
};
const MANAGER_SCENES = {
  Home: 'team-card',
  Manage: 'manage',
  Requests: 'requests',
  Messages: 'messages-manager',
  PostedShifts: 'roster-posted',
  FindCover: 'cover',
  RecordAbsence: 'cover-record-absence',
  PostShift: 'roster-post-form',
  TimesheetDetail: 'review-correction',
  EmployeeTimesheets: 'timesheets-of-employee',
  ReviewList: 'review-list',
  NewMessage: 'messages-new',
  GroupMessages: 'group-messages',
  GroupMessage: 'group-message-receipts',
  ChooseRecipients: 'group-recipients-location',
  NewGroupMessage: 'group-message-form',
  TeamToday: 'team-today',
  TeamRoster: 'team-roster-day',
  TeamHours: 'team-hours',
  Staff: 'staff',
  StaffMember: 'staff-member-code',
};
const SHIFT_SCENES = {
  Roster: 'roster-week',
  Timesheets: 'timesheets',
  RosterChanges: 'roster-changes',
  ShiftDetail: 'roster-shift-changed',
  ReportAbsence: 'absence-form-leave',
  LeaveDetail: 'roster-unavailable',
  EndUnavailability: 'roster-request-weekly-ending',
  RequestLeave: 'roster-request-weekly-form',
  LeaveRequest: 'roster-request-pending',
  AvailableShift: 'roster-available-detail',
  Correction: 'correction-form',
};
const ACCOUNT_SCENES = {
  Pay: 'pay',
  PaySlip: 'pay-slip',
  ClockedHours: 'clocked-hours',
  LeaveBalances: 'leave-balances',
  MessageThread: 'messages-thread',
  MyDetails: 'details',
  EditDetails: 'details-edit-invalid',
  Settings: 'settings',
  ChangePassword: 'settings-change-password',
  Reminders: 'reminders-android-14',
  Calendar: 'calendar-on',
  Activation: 'activation-link-signed-in',
};
const SIGNED_IN_SCENES = { ...MANAGER_SCENES, ...SHIFT_SCENES, ...ACCOUNT_SCENES };

async function inspectScenes(browser, sceneNames, inspect) {
  const allScenes = await listScenes();
  const scenes = sceneNames.map((sceneName) => allScenes.find(({ name }) => name === sceneName));
  const environment = {
    browser,
    webAppUrl: process.env.E2E_WEB_APP_URL,
    seededDatabase: { url: process.env.E2E_SEEDED_DATABASE_URL },
  };
  await runWithSceneContext(environment, scenes[0].username, async (context) => {
    for (const scene of scenes) {
      await openScene(context, scene);
      await inspect(context.phone, scene.name);
    }
  });
}

test.describe.configure({ timeout: 180_000 });

for (const [groupName, scenesByScreen] of Object.entries({
  manager: MANAGER_SCENES,
  'pay, message and account': ACCOUNT_SCENES,
  'roster and timesheet': SHIFT_SCENES,
  'signed-out': SIGNED_OUT_SCENES,
})) {
  test(`the ${groupName} screens have no accessibility violations`, ({ browser }) =>
    inspectScenes(browser, Object.values(scenesByScreen), async (phone, sceneName) => {
      const screenName = await phone.page.evaluate('pageInspector.getScreenName()');

      expect.soft(scenesByScreen[screenName]).toBe(sceneName);
      expect.soft(await listScreenViolations(phone), sceneName).toEqual([]);
    }));
}

test('every signed-out screen has a scene', ({ browser }) =>
  inspectScenes(browser, ['sign-in'], async ({ page }) => {
    const screenNames = await page.evaluate('pageInspector.listRegisteredScreens()');

    expect(new Set(screenNames)).toEqual(new Set(Object.keys(SIGNED_OUT_SCENES)));
  }));

test('every signed-in screen has a scene', ({ browser }) =>
  inspectScenes(browser, ['home-off'], async ({ page }) => {
    const screenNames = await page.evaluate('pageInspector.listRegisteredScreens()');

    expect(new Set(screenNames)).toEqual(new Set(['Tabs', ...Object.keys(SIGNED_IN_SCENES)]));
  }));

test('the longest toast does not cover the clock buttons on a small phone', ({ browser }) =>
  inspectScenes(browser, ['home-longest-toast'], async (phone) => {
    const buttonBounds = await phone.getButton('End break').boundingBox();
    const toastBounds = await phone.page.getByTestId('toast').boundingBox();

    expect(toastBounds.y).toBeGreaterThanOrEqual(buttonBounds.y + buttonBounds.height);
  }));
