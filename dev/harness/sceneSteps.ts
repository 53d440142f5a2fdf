import { addHours } from 'date-fns/addHours';

import { EMPLOYEE_EXTERNAL_ID, MANAGER_EXTERNAL_ID, NEW_STARTER_EXTERNAL_ID } from '../seed/staff';
import { type Scene, SCENE_TIME, type SceneContext } from './scenes';

export const EMPLOYEE = EMPLOYEE_EXTERNAL_ID;
export const MANAGER = MANAGER_EXTERNAL_ID;
export const NEW_STARTER = NEW_STARTER_EXTERNAL_ID;

export type Step = (context: SceneContext) => Promise<unknown>;

export function defineScene(name: string, username: string, ...steps: Step[]): Scene {
  const prepare: Step = async (context) => {
    for (const runStep of steps) await runStep(context);
  };
  return { name, username, prepare };
}

export const disconnectPhone: Step = ({ phone }) => phone.setOnline(false);

/** Makes the downloads stale, so that the next screen refetches them. */
export const advanceOneHour: Step = ({ setTime }) => setTime(addHours(SCENE_TIME, 1).toISOString());

export const waitForToastToHide: Step = ({ phone }) =>
  phone.page.getByTestId('toast').waitFor({ state: 'hidden' });

export const restartApp: Step = async ({ phone }) => {
  await phone.launchApp();
  await phone.getButton('Clock on').waitFor();
};

/** Leaves the phone as it is after a sign-in that no download followed. */
export const discardDownloads: Step = async (context) => {
  await context.phone.page.addInitScript("localStorage.removeItem('queryCache')");
  await restartApp(context);
};

export function pressButton(name: string | RegExp): Step {
  return ({ phone }) => phone.getButton(name).first().click();
}

export function openManagerTool(title: string): Step {
  return ({ phone }) => phone.openManagerTool(title);
}

export function pickValue(label: string, value: string): Step {
  return ({ phone }) => phone.pickValue(label, value);
}

export function selectOption(name: string): Step {
  return ({ phone }) => phone.page.getByRole('radio', { name }).click();
}

export function scrollToText(text: string | RegExp): Step {
  return ({ phone }) => phone.getText(text).first().scrollIntoViewIfNeeded();
}
