import { timesheets } from '@shiftlark/backend/models/timesheets';

import type { Scene } from '../harness/scenes';
import {
  defineScene,
  discardDownloads,
  disconnectPhone,
  EMPLOYEE,
  MANAGER,
  NEW_STARTER,
  openManagerTool,
  pressButton,
  scrollToText,
  type Step,
  waitForToastToHide,
} from '../harness/sceneSteps';

const EMPLOYEE_WITH_REJECTED_EVENT = '1002';
const EMPLOYEE_WITH_ABSENCE = '1010';

function pressButtons(...names: (string | RegExp)[]): Step {
  return async (context) => {
    for (const name of names) await pressButton(name)(context);
  };
}

const openTimesheets: Step = ({ phone }) => phone.openTab('Timesheets');
const openReviewList = openManagerTool('Hours to review');
const openCorrectionForm = pressButtons(/break/, 'Request a correction');
const sendNoBreakCorrection = pressButtons(/I worked through my break/, 'Send to manager');
const advancePastShiftEnd: Step = ({ setTime }) => setTime('2027-03-10T19:00:00+11:00');

const missClockOff: Step = async ({ phone, setTime }) => {
  await setTime('2027-03-10T08:58:00+11:00');
  await phone.pressButton('Clock on');
  await phone.getText('Sent').waitFor();
  await setTime('2027-03-11T06:55:00+11:00');
  await phone.getText('Did you forget to clock off?').waitFor();
};

const mockEmptyReviewList: Step = ({ phone }) =>
  phone.page.route('**/review-items', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );

function defineTimesheetScene(name: string, ...steps: Step[]): Scene {
  return defineScene(name, EMPLOYEE, openTimesheets, ...steps);
}

function defineReviewScene(name: string, ...steps: Step[]): Scene {
  return defineScene(name, MANAGER, openReviewList, ...steps);
}

export const scenes: Scene[] = [
  defineTimesheetScene('timesheets', pressButton('Previous week')),
  defineScene('timesheets-empty', NEW_STARTER, openTimesheets),
  defineScene(
    'timesheets-not-downloaded',
    EMPLOYEE,
    disconnectPhone,
    discardDownloads,
    openTimesheets,
    pressButton('Previous week'),
  ),
  defineScene(
    'timesheets-exported',
    EMPLOYEE,
    ({ api }) => api.database.update(timesheets).set({ status: 'exported' }),
    openTimesheets,
    pressButtons('Previous week', 'Previous week'),
  ),
  defineTimesheetScene('timesheets-not-clocked', advancePastShiftEnd, ({ phone }) =>
    phone.getText('Not clocked').waitFor(),
  ),
  defineScene(
    'timesheets-absent',
    EMPLOYEE_WITH_ABSENCE,
    openTimesheets,
    ({ setTime }) => setTime('2027-03-13T13:00:00+11:00'),
    scrollToText('Absent'),
  ),
  defineScene(
    'timesheets-of-employee',
    MANAGER,
    openManagerTool('Staff'),
    pressButtons(/Mia Rossi/, 'View timesheets'),
  ),
  defineTimesheetScene('timesheet-not-clocked', advancePastShiftEnd, pressButton(/Not clocked/)),
  defineTimesheetScene('timesheet-detail', pressButtons(/break/, /pm Clocked off/)),
  defineTimesheetScene('timesheet-pending', pressButtons('Previous week', /In review/)),
  defineTimesheetScene('timesheet-approved', pressButtons('Previous week', /^8:31 am/)),
  defineTimesheetScene('timesheet-declined', pressButtons('Previous week', /^8:55 am/)),
  defineScene(
    'timesheet-open-without-location',
    EMPLOYEE,
    ({ phone }) => phone.setSwitch('fakeLocation.permission', 'denied'),
    disconnectPhone,
    pressButton('Clock on'),
    openTimesheets,
    pressButton(/Not synced/),
  ),
  defineTimesheetScene('correction-form', openCorrectionForm),
  defineTimesheetScene(
    'correction-errors',
    openCorrectionForm,
    pressButtons(/Add another shift/, 'Send to manager'),
  ),
  defineTimesheetScene('correction-no-work', openCorrectionForm, pressButton(/I did not work/)),
  defineTimesheetScene(
    'correction-queued',
    openCorrectionForm,
    disconnectPhone,
    sendNoBreakCorrection,
  ),
  defineTimesheetScene('correction-rejected', openCorrectionForm, async (context) => {
    context.api.setCurrentTime('2027-03-08T12:00:00+11:00');
    await sendNoBreakCorrection(context);
    await context.phone.getText('Not sent').waitFor();
    await waitForToastToHide(context);
  }),
  defineScene(
    'timesheet-in-progress',
    EMPLOYEE,
    pressButton('Clock on'),
    openTimesheets,
    pressButton(/In progress/),
  ),
  defineScene('home-missed-clock-off', EMPLOYEE, missClockOff, waitForToastToHide),
  defineScene(
    'correction-missed-clock-off',
    EMPLOYEE,
    missClockOff,
    pressButton('Enter the real times'),
    waitForToastToHide,
  ),
  defineScene('home-rejected-event', EMPLOYEE_WITH_REJECTED_EVENT),
  defineScene('timesheets-problem', EMPLOYEE_WITH_REJECTED_EVENT, openTimesheets),
  defineScene(
    'home-week-in-review',
    EMPLOYEE,
    missClockOff,
    pressButtons('Enter the real times', 'Send to manager'),
    ({ phone }) => phone.getText(/in review/).scrollIntoViewIfNeeded(),
  ),
  defineReviewScene('review-list'),
  defineScene('review-empty', MANAGER, mockEmptyReviewList, openReviewList),
  defineReviewScene('review-correction', pressButton(/Mia Rossi/)),
  defineReviewScene('review-decline', pressButtons(/Mia Rossi/, 'Decline', 'Decline correction')),
  defineReviewScene('review-flagged', pressButton(/Jun Lee/)),
  defineReviewScene('review-rejected', pressButton(/Tom Okafor/)),
  defineReviewScene('review-missed-clock-off', pressButton(/Ben Taufa/)),
  defineReviewScene('review-manager-correction', pressButtons(/Ben Taufa/, 'Correct these times')),
  defineReviewScene(
    'review-corrected',
    pressButtons(/Ben Taufa/, 'Correct these times', 'Save correction'),
  ),
];
