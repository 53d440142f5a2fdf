import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { once } from 'es-toolkit/function';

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
import { listPageViolations, listScreenViolations, SMALL_DISPLAY } from '../harness/screenChecks';
import { exitOnSetupError } from '../harness/setupError';
import { startWebApp } from '../harness/webApp';
import { OFFICE_VIEWPORTS, type OfficeScene, runOfficeScene } from '../office/runScene';
import { OFFICE_SCENES } from '../office/scenes';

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

type CaptureEnvironment = Omit<SceneEnvironment, 'webAppUrl'>;

/** Office's scenes need no build of the app. */
const getWebAppUrl = once(startWebApp);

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

function assertNoViolations(violations: string[]): void {
  if (violations.length > 0) throw new Error(['violations', ...violations].join('\n  '));
}

async function capturePhoneScene(environment: CaptureEnvironment, scene: Scene): Promise<void> {
  const webAppUrl = await getWebAppUrl();
  await runWithSceneContext({ ...environment, webAppUrl }, scene.username, async (context) => {
    await openScene(context, scene);
    await saveScreenshots(context.phone, scene.name);
    assertNoViolations(await listScreenViolations(context.phone));
  });
}

function captureOfficeScene(environment: CaptureEnvironment, scene: OfficeScene): Promise<void> {
  return runOfficeScene(environment, scene, async (page) => {
    for (const { width, height } of OFFICE_VIEWPORTS) {
      // A viewport as tall as the page keeps the sticky sidebar and buttons in their places.
      await page.setViewportSize({ width, height });
      await page.setViewportSize({
        width,
        height: await page.evaluate('document.body.scrollHeight'),
      });
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.${width}.png`) });
    }
    assertNoViolations(await listPageViolations(page));
  });
}

/** Captures and checks the scenes whose names match the regular expression `namePattern`. */
async function takeScreenshots(namePattern = ''): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const seededDatabase = await createSeededDatabase();
  const environment = { browser, seededDatabase };
  const captures = [
    ...(await listScenes()).map((scene) => ({
      name: scene.name,
      captureScene: () => capturePhoneScene(environment, scene),
    })),
    ...OFFICE_SCENES.map((scene) => ({
      name: scene.name,
      captureScene: () => captureOfficeScene(environment, scene),
    })),
  ];

  const captureQueue = captures.filter(({ name }) => new RegExp(namePattern).test(name)).values();
  const runWorker = async (): Promise<void> => {
    for (const { name, captureScene } of captureQueue) {
      try {
        await captureScene();
        console.log(name);
      } catch (error) {
        console.error(`${name} failed: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, runWorker));

  await seededDatabase.drop();
  await browser.close();
}

await takeScreenshots(process.argv[2]).catch(exitOnSetupError);
