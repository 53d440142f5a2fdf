import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { buildExpoEnvironment, EXPO_CLI_PATH } from '../harness/expoCli';
import { REPOSITORY_DIRECTORY } from '../harness/paths';

function runReleaseCommand(expoArguments, variables = {}) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'frontend'),
    env: buildExpoEnvironment({
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.shiftlark.example',
      EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://shiftlark.example/privacy',
      ...variables,
    }),
  });
}

it.for(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'])(
  'fails a release build without %s',
  { timeout: 60_000 },
  async (name) => {
    await expect(runReleaseCommand(['export'], { [name]: '' })).rejects.toThrow(
      `A release build requires an http or https URL in ${name}, but it is ""`,
    );
  },
);

describe('the production Info.plist, after every config plugin', () => {
  let infoPlist;

  beforeAll(async () => {
    const { stdout } = await runReleaseCommand(['config', '--type', 'introspect', '--json']);
    infoPlist = JSON.parse(stdout).ios.infoPlist;
  }, 60_000);

  it('has the scene manifest that iOS 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has a purpose string for the linked Photos framework', () => {
    expect(infoPlist.NSPhotoLibraryUsageDescription).toBe('Shiftlark does not use your photos.');
  });

  it('registers the scheme of activation links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('shiftlark');
  });
});

describe('buildExpoEnvironment', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    [undefined, '1'],
    ['0', '0'],
  ])('passes EXPO_OFFLINE %s as %s', (setting, expectedValue) => {
    vi.stubEnv('EXPO_OFFLINE', setting);

    expect(buildExpoEnvironment({}).EXPO_OFFLINE).toBe(expectedValue);
  });
});
