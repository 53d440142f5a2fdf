import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD, TEST_LOGINS } from '../testLogins';
import { REPOSITORY_DIRECTORY } from './paths';

/** The output directory of `npm run bundle`. */
export const BUNDLE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/dist');
export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The metadata.json of `expo export`. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const DEVELOPMENT_DIRECTORY_PATTERN = /(^|\/)(dev|e2e|bench|test)\//;
const TEST_LOGIN_STRINGS = [
  DEV_BUSINESS_CODE,
  DEV_CONNECTOR_KEY,
  DEV_PASSWORD,
  ...TEST_LOGINS.map((login) => login.name),
];

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

export async function listBundleFiles(
  bundleDirectory: string,
  platform: Platform,
): Promise<{ bytecodePath: string; assetPaths: string[] }> {
  const metadata = await readJson<ExportMetadata>(path.join(bundleDirectory, 'metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    bytecodePath: path.join(bundleDirectory, bundle),
    assetPaths: assets.map((asset) => path.join(bundleDirectory, asset.path)),
  };
}

/** Returns the development modules in the source map and the test login strings in the bytecode. */
export async function findDevelopmentCode(
  bundleDirectory: string,
  platform: Platform,
): Promise<string[]> {
  const { bytecodePath } = await listBundleFiles(bundleDirectory, platform);
  const bytecode = await readFile(bytecodePath);
  const { sources } = await readJson<{ sources: string[] }>(`${bytecodePath}.map`);
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  return [
    ...ownSources.filter((source) => DEVELOPMENT_DIRECTORY_PATTERN.test(source)),
    ...TEST_LOGIN_STRINGS.filter((text) => bytecode.includes(text)),
  ];
}
