import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { BrowserPhone, Display } from '../harness/BrowserPhone';
import { getLaunchOptions } from '../harness/chromium';
import { REPOSITORY_DIRECTORY } from '../harness/paths';
import {
  createSeededDatabase,
  listScenes,
  runScene,
  type Scene,
  type SceneEnvironment,
} from '../harness/scenes';
import { listScreenViolations, SMALL_PHONE } from '../harness/screenChecks';
import { exitOnSetupError } from '../harness/setupError';
import { startWebApp } from '../harness/webApp';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const CONCURRENT_SCENE_COUNT = availableParallelism();
const LARGE_PHONE = { width: 430, height: 932 };
/** Keyed by the suffix of the file name. */
const DISPLAYS: Record<string, Display> = {
  '320.light': { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  '320.dark': { viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  '430.dark': { viewport: LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  '430.light': { viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  // Twice as tall, to show about as much of the screen as the other pictures.
  '320.large-text': {
    viewport: { ...SMALL_PHONE, height: 2 * SMALL_PHONE.height },
    colorScheme: 'light',
    fontScale: 2,
  },
};

async function saveScreenshots(phone: BrowserPhone, sceneName: string): Promise<void> {
  for (const [suffix, display] of Object.entries(DISPLAYS)) {
    await phone.setDisplay(display);
    await phone.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${sceneName}.${suffix}.png`),
      animations: 'disabled',
      style: '[data-testid="system-notification"] { display: none !important }',
    });
  }
}

async function captureScene(environment: SceneEnvironment, scene: Scene): Promise<void> {
  try {
    await runScene(environment, scene, async (phone) => {
      await saveScreenshots(phone, scene.name);
      const violations = await listScreenViolations(phone);
      if (violations.length > 0) throw new Error(['violations', ...violations].join('\n  '));
    });
    console.log(scene.name);
  } catch (error) {
    console.error(`${scene.name} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}

/** Captures and checks the scenes whose names match the regular expression `namePattern`. */
async function takeScreenshots(namePattern = ''): Promise<void> {
  const scenes = (await listScenes()).filter((scene) => new RegExp(namePattern).test(scene.name));
  const webAppUrl = await startWebApp();
  const browser = await chromium.launch(getLaunchOptions());
  const seededDatabase = await createSeededDatabase();

  const environment = { browser, webAppUrl, seededDatabase };
  const sceneQueue = scenes.values();
  const runWorker = async (): Promise<void> => {
    for (const scene of sceneQueue) await captureScene(environment, scene);
  };
  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, runWorker));

  await seededDatabase.drop();
  await browser.close();
}

await takeScreenshots(process.argv[2]).catch(exitOnSetupError);
