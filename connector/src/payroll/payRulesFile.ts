import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Paths } from '../directory/paths';
import { readSettingsFile } from '../directory/settingsFile';
import { writeJsonFile } from '../directory/stateFile';
import { findUnusedPath } from '../directory/unusedPath';
import { DEFAULT_GROUP, parsePayRulesFile, type PayRulesFile } from './payRules';
import type { GroupRules } from './ruleTable';

/** Each is `pay-rules-<name>.json` in connector/examples. */
export const EXAMPLE_NAMES = ['daily-overtime', 'weekly-overtime', 'weekends-and-holidays'];

async function readValidFile(path: string): Promise<PayRulesFile> {
  return parsePayRulesFile(await readSettingsFile(path), `${basename(path)} needs fixing.`);
}

/** Returns the content as it is written, for editing, or null without the file. */
export async function readPayRulesFile({ payRulesFile }: Paths): Promise<PayRulesFile | null> {
  return existsSync(payRulesFile) ? readValidFile(payRulesFile) : null;
}

/** Returns the default group of an example, or undefined unless `name` is in `EXAMPLE_NAMES`. */
export async function readExampleRules(name: string): Promise<GroupRules | undefined> {
  if (!EXAMPLE_NAMES.includes(name)) return undefined;
  const url = new URL(`../../examples/pay-rules-${name}.json`, import.meta.url);
  return (await readValidFile(fileURLToPath(url))).groups[DEFAULT_GROUP];
}

/** Throws, and writes nothing, if `json` has an invalid rule. */
export async function savePayRulesFile({ payRulesFile }: Paths, json: unknown): Promise<void> {
  parsePayRulesFile(json);
  await writeJsonFile(payRulesFile, json);
}

/** Keeps the rules under another file name. */
export async function disablePayRules({ root, payRulesFile }: Paths): Promise<void> {
  if (!existsSync(payRulesFile)) return;
  await rename(payRulesFile, findUnusedPath(root, 'pay-rules-unused.json'));
}
