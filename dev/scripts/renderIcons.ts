import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../harness/chromium';
import { REPOSITORY_DIRECTORY } from '../harness/paths';

const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/assets');

const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 0.72, background: '#006CAB' },
  // Android may mask an adaptive icon, and the splash image, to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.5, background: 'transparent' },
  { fileName: 'notification-icon.png', size: 96, scale: 0.92, background: 'transparent' },
];

const larkSvg = await readFile(path.join(ASSET_DIRECTORY, 'lark.svg'), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
for (const { fileName, size, scale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }`;
  await page.setContent(`<style>${style}</style>${larkSvg}`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
