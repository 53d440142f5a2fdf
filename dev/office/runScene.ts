import type { Browser, Page } from '@playwright/test';
import { once } from 'es-toolkit/function';

import { startTestOffice, type TestOffice } from '../harness/office';
import { copyDatabase, type ScratchDatabase } from '../harness/postgres';
import { SCENE_TIME } from '../harness/scenes';
import { createTestBusiness } from '../harness/testAccounts';
import { startTestApi } from '../harness/testApi';
import { seedOfficeDirectory } from '../seed/seedOfficeDirectory';
import { DEV_CONNECTOR_KEY } from '../testLogins';
import { pressButton } from './steps';

export const OFFICE_VIEWPORTS = [
  { width: 1920, height: 1080 },
  { width: 1024, height: 768 },
];

export interface OfficeSceneContext {
  page: Page;
  office: TestOffice;
  connection: { apiUrl: string; connectorKey: string };
  stopApi: () => Promise<void>;
}

/** One state of one page of Office. */
export interface OfficeScene {
  name: string;
  /** The default is the sample business. `empty` is a new business, and `firstRun` one before set-up. */
  start?: 'empty' | 'firstRun';
  path?: string;
  prepare?: (context: OfficeSceneContext) => Promise<unknown>;
  /** Text that only the prepared state shows. */
  expectedText: string | RegExp;
}

/** Calls `inspect` with the scene's page, which has its own Office, API and copy of the seed. */
export async function runOfficeScene(
  { browser, seededDatabase }: { browser: Browser; seededDatabase: Pick<ScratchDatabase, 'url'> },
  { start, path = '/', prepare, expectedText }: OfficeScene,
  inspect: (page: Page) => Promise<void>,
): Promise<void> {
  const database = await copyDatabase(seededDatabase);
  const api = await startTestApi(database.url);
  api.setCurrentTime(SCENE_TIME);
  const stopApi = once(api.stop);
  const connection = start
    ? await createTestBusiness(api)
    : { apiUrl: api.url, connectorKey: DEV_CONNECTOR_KEY };
  const office = await startTestOffice(
    api.getCurrentTime,
    start === 'firstRun' ? undefined : connection,
  );
  const context = await browser.newContext({ viewport: OFFICE_VIEWPORTS[0], hasTouch: false });

  try {
    if (!start) await seedOfficeDirectory(office.directory, SCENE_TIME);
    const page = await context.newPage();
    await page.goto(office.url);
    if (start === 'empty') {
      await pressButton(page, 'Finish set-up');
      await page.waitForURL(office.origin);
    }
    await page.goto(office.origin + path);
    await prepare?.({ page, office, connection, stopApi });
    await page.getByText(expectedText).first().waitFor();
    await page.waitForLoadState();
    await inspect(page);
  } finally {
    await context.close();
    await office.stop();
    await stopApi();
    await database.drop();
  }
}
