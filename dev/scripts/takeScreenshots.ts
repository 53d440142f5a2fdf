import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { BrowserPhone, Display } from '../harness/BrowserPhone';
import { getLaunchOptions } from '../harness/chromium';
import { REPOSITORY_DIRECTORY } from '../harness/paths';
import {
  createSeededDatabase,
  listScenes,
  openScene,
  runWithSceneContext,
  type Scene,
  type SceneEnvironment,
} from '../harness/scenes';
import { listScreenViolations, SMALL_DISPLAY } from '../harness/screenChecks';
import { exitOnSetupError } from '../harness/setupError';
import { startWebApp } from '../harness/webApp';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const CONCURRENT_SCENE_COUNT = availableParallelism();
const LARGE_DISPLAY: Display = { ...SMALL_DISPLAY, viewport: { width: 430, height: 932 } };
/** Keyed by the suffix of the file name. */
const DISPLAYS: Record<string, Display> = {
  '320.light': SMALL_DISPLAY,
  '320.dark': { ...SMALL_DISPLAY, colorScheme: 'dark' },
  '430.dark': { ...LARGE_DISPLAY, colorScheme: 'dark' },
  '430.light': LARGE_DISPLAY,
  // Twice as tall, to show about as much of the screen as the other screenshots.
  '320.large-text': { ...SMALL_DISPLAY, viewport: { width: 320, height: 1136 }, fontScale: 2 },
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
    await runWithSceneContext(environment, scene.username, async (context) => {
      await openScene(context, scene);
      await saveScreenshots(context.phone, scene.name);
      const violations = await listScreenViolations(context.phone);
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
