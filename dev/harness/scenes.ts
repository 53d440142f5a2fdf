import type { Browser } from '@playwright/test';
import type { TokenResponse } from '@shiftlark/domain/schemas/auth';

import { seedDatabase } from '../seed/seedDatabase';
import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD } from '../testLogins';
import { type ApiClient, createApiClient, requireSuccess } from './apiClient';
import { BrowserPhone } from './BrowserPhone';
import { PHONE_CONTEXT_OPTIONS } from './chromium';
import { importDirectory } from './importDirectory';
import { copyDatabase, createScratchDatabase, type ScratchDatabase } from './postgres';
import { SMALL_DISPLAY } from './screenChecks';
import { startTestApi, type TestApi } from './testApi';

/** Wednesday 10 March 2027, 13:10 in Sydney. */
export const SCENE_TIME = new Date('2027-03-10T02:10:00Z');

export interface SceneContext {
  phone: BrowserPhone;
  api: TestApi;
  connector: ApiClient;
  /** Sets the clocks of the API and the phone. */
  setTime: (instant: string) => Promise<void>;
}

/** One state of one screen, reached from the seed. Each file in dev/scenes exports `scenes`. */
export interface Scene {
  name: string;
  /** The employee number to sign in with. If omitted, the scene starts signed out. */
  username?: string;
  prepare?: (context: SceneContext) => Promise<unknown>;
}

export interface SceneEnvironment {
  browser: Browser;
  webAppUrl: string;
  seededDatabase: Pick<ScratchDatabase, 'url'>;
}

export async function listScenes(): Promise<Scene[]> {
  const modules = await importDirectory<{ scenes: Scene[] }>(
    new URL('../scenes/', import.meta.url),
  );
  return modules.flatMap((module) => module.scenes);
}

export async function createSeededDatabase(): Promise<ScratchDatabase> {
  const database = await createScratchDatabase();
  const api = await startTestApi(database.url);
  await seedDatabase(api, SCENE_TIME).finally(api.stop);
  return database;
}

async function fetchToken(api: TestApi, username: string): Promise<string> {
  const credentials = { businessCode: DEV_BUSINESS_CODE, username, password: DEV_PASSWORD };
  const { token } = await requireSuccess(
    api.anonymous.post<TokenResponse>('/auth/sign-in', credentials),
  );
  return token;
}

/** Returns an API client for another person of the seed than the one who holds the phone. */
export async function createSeededClient(api: TestApi, username: string): Promise<ApiClient> {
  return createApiClient(api.url, await fetchToken(api, username));
}

/** Signs in through the API and returns the localStorage entries that the app would save. */
async function createStoredSession(
  api: TestApi,
  username: string,
): Promise<{ name: string; value: string }[]> {
  const token = await fetchToken(api, username);
  const profile = await requireSuccess(createApiClient(api.url, token).get('/me'));
  return [
    { name: 'token', value: token },
    { name: 'profile', value: JSON.stringify(profile) },
  ];
}

/** Calls `callback` with a new phone, signed in as `username`, and its own API and copy of the seed. */
export async function runWithSceneContext(
  { browser, webAppUrl, seededDatabase }: SceneEnvironment,
  username: string | undefined,
  callback: (context: SceneContext) => Promise<void>,
): Promise<void> {
  const database = await copyDatabase(seededDatabase);
  const api = await startTestApi(database.url);
  api.setCurrentTime(SCENE_TIME);
  const localStorage = username ? await createStoredSession(api, username) : [];
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: SMALL_DISPLAY.viewport,
    storageState: { cookies: [], origins: [{ origin: webAppUrl, localStorage }] },
  });

  try {
    await context.clock.setSystemTime(SCENE_TIME);
    const phone = new BrowserPhone(await context.newPage(), { webAppUrl, apiUrl: api.url });
    let launchTime = SCENE_TIME;
    const setTime = async (instant: string): Promise<void> => {
      api.setCurrentTime(instant);
      await context.clock.setSystemTime(instant);
      if (new Date(instant) >= launchTime) return;
      // An app that has not learned the API's earlier time would flag its own clock.
      launchTime = new Date(instant);
      await phone.launchApp();
      await phone.getButton('Clock on').waitFor();
      await phone.waitUntilIdle();
    };
    await callback({ phone, api, connector: createApiClient(api.url, DEV_CONNECTOR_KEY), setTime });
  } finally {
    await context.close();
    await api.stop();
    await database.drop();
  }
}

/** Launches the app and runs `scene.prepare`. */
export async function openScene(context: SceneContext, scene: Scene): Promise<void> {
  const { phone } = context;
  await phone.launchApp();
  await phone.page.getByLabel(scene.username ? 'Clock on' : 'Sign in', { exact: true }).waitFor();
  await phone.waitUntilIdle();

  await scene.prepare?.(context);
  // Clears the hover state, which a touch screen does not have.
  await phone.page.mouse.move(0, 0);
  await phone.waitUntilIdle();
}
