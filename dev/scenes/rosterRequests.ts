import { editShift, openAvailableShifts, openRoster } from '../harness/rosterSteps';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  EMPLOYEE,
  pickValue,
  pressButton,
  scrollToText,
  selectOption,
  type Step,
} from '../harness/sceneSteps';

function selectWeekday(name: string): Step {
  return ({ phone }) => phone.page.getByRole('checkbox', { name }).click();
}

function defineRequestScene(name: string, ...steps: Step[]): Scene {
  return defineScene(`roster-request-${name}`, EMPLOYEE, openRoster, ...steps);
}

const openRequestWeek = pickValue('Week', '2027-03-29');
const openForm = pressButton('Request time off');
const sendRequest = pressButton('Send request');
const openWeeklyForm = [openForm, selectOption('Unavailable'), selectOption('Every week')];
const openEndingForm = [pressButton(/Every week/), pressButton('End early')];

export const scenes: Scene[] = [
  defineRequestScene('week', openRequestWeek),
  defineRequestScene('leave-form', openForm, selectOption('Annual leave')),
  defineRequestScene('leave-sent', openForm, selectOption('Annual leave'), sendRequest),
  defineRequestScene('leave-invalid', openForm, selectOption('Another type'), sendRequest),
  defineRequestScene(
    'leave-overlap',
    openForm,
    selectOption('Annual leave'),
    pickValue('First day', '2027-04-01'),
    scrollToText(/You already have/),
  ),
  defineRequestScene(
    'unavailable-form',
    openForm,
    selectOption('Unavailable'),
    selectOption('Part of the day'),
    pickValue('First day', '2027-03-20'),
  ),
  defineRequestScene(
    'part-day-leave',
    openForm,
    selectOption('Annual leave'),
    selectOption('Part of the day'),
  ),
  defineRequestScene(
    'weekly-form',
    ...openWeeklyForm,
    selectWeekday('Monday'),
    selectWeekday('Thursday'),
    selectOption('Part of the day'),
  ),
  defineRequestScene('weekly-invalid', ...openWeeklyForm, sendRequest),
  defineRequestScene('weekly-sent', ...openWeeklyForm, selectWeekday('Thursday'), sendRequest),
  defineRequestScene('weekly-detail', pressButton(/Every week/)),
  defineRequestScene('weekly-ending', ...openEndingForm),
  defineRequestScene('weekly-ended', ...openEndingForm, pressButton('End unavailable time')),
  defineRequestScene('pending', openRequestWeek, pressButton(/Pending/)),
  defineRequestScene('declined', openRequestWeek, pressButton(/Declined/)),

  defineRequestScene(
    'cover-confirmation',
    pressButton(/2:00 am Sat/),
    pressButton('Offer for cover'),
  ),
  defineRequestScene('cover-offered', openRequestWeek, pressButton(/Offered for cover/)),
  defineRequestScene('cover-available', openAvailableShifts, pressButton(/Cover needed/)),
  defineRequestScene(
    'cover-approved',
    editShift('2027-03-29', { employeeExternalId: '1011' }),
    ({ phone }) => phone.tapNotification('Shift covered'),
  ),
];
