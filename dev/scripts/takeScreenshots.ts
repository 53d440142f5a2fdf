import path from 'node:path';

import { chromium } from '@playwright/test';
import { chunk } from 'es-toolkit';

import type { BrowserPhone } from '../harness/BrowserPhone';
import { getLaunchOptions } from '../harness/chromium';
import { REPOSITORY_DIRECTORY } from '../harness/paths';
import {
  createSeededDatabase,
  listScenes,
  runScene,
  type Scene,
  type SceneEnvironment,
} from '../harness/scenes';
import { exitOnSetupError } from '../harness/setupError';
import { startWebApp } from '../harness/webApp';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const CONCURRENT_SCENE_COUNT = 2;
const LAYOUT_DELAY_MS = 200;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

async function saveVariants({ page }: BrowserPhone, sceneName: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${sceneName}.${viewport.width}.${colorScheme}.png`),
      });
    }
  }
}

async function captureScene(environment: SceneEnvironment, scene: Scene): Promise<void> {
  try {
    await runScene(environment, scene, (phone) => saveVariants(phone, scene.name));
    console.log(scene.name);
  } catch (error) {
    console.error(`${scene.name} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}

/** Captures the scenes whose names match the regular expression `namePattern`. */
async function takeScreenshots(namePattern = ''): Promise<void> {
  const scenes = (await listScenes()).filter((scene) => new RegExp(namePattern).test(scene.name));
  const webAppUrl = await startWebApp();
  const browser = await chromium.launch(getLaunchOptions());
  const seededDatabase = await createSeededDatabase();

  const environment = { browser, webAppUrl, seededDatabase };
  for (const sceneGroup of chunk(scenes, CONCURRENT_SCENE_COUNT)) {
    await Promise.all(sceneGroup.map((scene) => captureScene(environment, scene)));
  }

  await seededDatabase.drop();
  await browser.close();
}

await takeScreenshots(process.argv[2]).catch(exitOnSetupError);
