import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEV_PASSWORD } from '../../../dev/testLogins';

/** The longest chain of renders that start further work: session, cache, queries, dependent queries. */
const RENDER_PASS_COUNT = 5;
const CACHE_WRITE_THROTTLE_MS = 1000;

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets storage, the in-memory server and React finish all work that waits for no delay. */
export async function flushPendingWork() {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) await advanceTimers(1);
}

export async function advanceTime(durationMs) {
  await advanceTimers(durationMs);
  await flushPendingWork();
}

export function waitForCacheWrite() {
  return advanceTime(CACHE_WRITE_THROTTLE_MS);
}

/** Jumps to a Sydney time without running the timers in between. */
export async function setTime(time, date?) {
  jest.setSystemTime(new Date(toTestInstant(time, date)));
  await advanceTime(1000);
}

/** Sets an ObservableValue, such as `services.isOnline`. */
export async function setValue(observable, value) {
  act(() => observable.set(value));
  await flushPendingWork();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushPendingWork();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByLabelText(new RegExp(`^${name}(, \\d+ new)?$`)));
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

export async function selectAccountMenuItem(name) {
  await pressButton('Account menu');
  await pressElement(screen.getByRole('menuitem', { name }));
}

export async function submitSignIn({
  businessCode = 'HARBOUR',
  username = '1001',
  password = DEV_PASSWORD,
} = {}) {
  await fillField('Business code', businessCode);
  await fillField('E-mail or employee number', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Confirms `value` in the open date or time picker. */
export async function submitPicker(value) {
  fireEvent(screen.getByLabelText('Picker value'), 'change', { target: { value } });
  await pressButton('Done');
}

/** Sets a PickerField to a `yyyy-MM-dd` or `HH:mm` value. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await submitPicker(value);
}

/** Opens the Manage screen from Home, and then the row that has `title`. */
export async function openManagerTool(title) {
  await pressButton(/^Manage\b/);
  await pressButton(new RegExp(`^${title}`));
}
