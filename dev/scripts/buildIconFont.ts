// Subsets Material Design Icons to the icons whose names are string literals in frontend/src.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { REPOSITORY_DIRECTORY } from '../harness/paths';

const SOURCE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/src');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/assets/fonts');
const QUOTED_NAME_PATTERN = /(?<=['"])[a-z0-9-]+(?=['"])/g;
const GLYPH_RULE_PATTERN = /\.mdi-([a-z0-9-]+)::before \{\s+content: "\\(\w+)"/g;

function readIconPackageFile(filePath: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@mdi/font/${filePath}`));
}

function listQuotedNames(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => source.match(QUOTED_NAME_PATTERN) ?? []);
}

const quotedNames = new Set(listQuotedNames());
const stylesheet = readIconPackageFile('css/materialdesignicons.css').toString();
const glyphsByName: Record<string, string> = {};
for (const [, name = '', hexCodePoint = ''] of stylesheet.matchAll(GLYPH_RULE_PATTERN)) {
  if (quotedNames.has(name))
    glyphsByName[name] = String.fromCodePoint(Number.parseInt(hexCodePoint, 16));
}

const font = await subsetFont(
  readIconPackageFile('fonts/materialdesignicons-webfont.ttf'),
  Object.values(glyphsByName).join(''),
  { targetFormat: 'sfnt' },
);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'),
  `${JSON.stringify(glyphsByName, null, 2)}\n`,
);
