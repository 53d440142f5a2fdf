import type { Browser } from '@playwright/test';

import { seedDatabase } from '../seed/seedDatabase';
import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD } from '../testLogins';
import { type ApiClient, createApiClient } from './apiClient';
import { BrowserPhone } from './BrowserPhone';
import { PHONE_CONTEXT_OPTIONS } from './chromium';
import { importDirectory } from './importDirectory';
import { copyDatabase, createScratchDatabase, type ScratchDatabase } from './postgres';
import { startTestApi, type TestApi } from './testApi';

/** Wednesday 10 March 2027, 13:10 in Sydney. */
const SCENE_TIME = new Date('2027-03-10T02:10:00Z');
/** Long enough for requests and animations to end. */
const SETTLE_DELAY_MS = 600;

export interface SceneContext {
  phone: BrowserPhone;
  api: TestApi;
  connector: ApiClient;
  /** Moves the clocks of the API and the phone. */
  setTime: (instant: string) => Promise<void>;
}

/** One state of one screen, reached from the seed. Each file in dev/scenes exports `scenes`. */
export interface Scene {
  name: string;
  /** The employee number to sign in with. Without it the scene starts at the sign-in screen. */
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

/** Prepares `scene` on its own phone and copy of the seed, and passes the phone to `inspect`. */
export async function runScene(
  { browser, webAppUrl, seededDatabase }: SceneEnvironment,
  scene: Scene,
  inspect: (phone: BrowserPhone) => Promise<void>,
): Promise<void> {
  const database = await copyDatabase(seededDatabase);
  const api = await startTestApi(database.url);
  const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
  const setTime = (instant: string): Promise<void> => {
    api.setCurrentTime(instant);
    return context.clock.setSystemTime(instant);
  };

  try {
    await setTime(SCENE_TIME.toISOString());
    const phone = new BrowserPhone(await context.newPage(), { webAppUrl, apiUrl: api.url });
    const { username } = scene;
    if (username)
      await phone.signIn({ businessCode: DEV_BUSINESS_CODE, username, password: DEV_PASSWORD });
    else await phone.launchApp();

    await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    await scene.prepare?.({
      phone,
      api,
      connector: createApiClient(api.url, DEV_CONNECTOR_KEY),
      setTime,
    });
    await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    await inspect(phone);
  } finally {
    await context.close();
    await api.stop();
    await database.drop();
  }
}
