// Subsets Material Design Icons to the icons that frontend/assets/fonts/iconNames.json lists.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { REPOSITORY_DIRECTORY } from '../harness/paths';

const FONT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/assets/fonts');

function readIconPackageFile(filePath: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@mdi/font/${filePath}`));
}

function findGlyph(stylesheet: string, iconName: string): string {
  const rulePattern = new RegExp(`\\.mdi-${iconName}::before \\{\\s+content: "\\\\(\\w+)"`);
  const hexCodePoint = rulePattern.exec(stylesheet)?.[1];
  if (!hexCodePoint) throw new Error(`iconName "${iconName}" is not in Material Design Icons`);
  return String.fromCodePoint(Number.parseInt(hexCodePoint, 16));
}

const iconNamesJson = readFileSync(path.join(FONT_DIRECTORY, 'iconNames.json'), 'utf8');
const iconNames = Object.values(JSON.parse(iconNamesJson) as Record<string, string[]>).flat();
const stylesheet = readIconPackageFile('css/materialdesignicons.css').toString();
const glyphsByName = Object.fromEntries(
  iconNames.toSorted().map((iconName) => [iconName, findGlyph(stylesheet, iconName)]),
);

const font = await subsetFont(
  readIconPackageFile('fonts/materialdesignicons-webfont.ttf'),
  Object.values(glyphsByName).join(''),
  { targetFormat: 'sfnt' },
);
writeFileSync(path.join(FONT_DIRECTORY, 'icons.ttf'), font);
writeFileSync(
  path.join(FONT_DIRECTORY, 'iconGlyphs.json'),
  `${JSON.stringify(glyphsByName, null, 2)}\n`,
);
