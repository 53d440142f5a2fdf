import { editShift, openAvailableShifts, openRoster } from '../harness/rosterSteps';
import type { Scene } from '../harness/scenes';
import { defineScene, EMPLOYEE, pickValue, pressButton, type Step } from '../harness/sceneSteps';

function selectOption(name: string): Step {
  return ({ phone }) => phone.page.getByRole('radio', { name }).click();
}

function defineRequestScene(name: string, ...steps: Step[]): Scene {
  return defineScene(`roster-request-${name}`, EMPLOYEE, openRoster, ...steps);
}

const openRequestWeek = pickValue('Week', '2027-03-29');
const openForm = pressButton('Request time off');
const sendRequest = pressButton('Send request');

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
  ),
  defineRequestScene(
    'unavailable-form',
    openForm,
    selectOption('Unavailable'),
    selectOption('Part of the day'),
    pickValue('First day', '2027-03-20'),
  ),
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
