import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { runScript } from '../harness/runScript';

/** Runs the check on an export whose Android bundle is clean and whose iOS bundle is `iosBundle`. */
async function checkExport(iosBundle) {
  const directory = await mkdtemp(path.join(tmpdir(), 'shiftlark-bundle-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const fileMetadata = {};
  for (const [platform, bundle] of Object.entries({ android: {}, ios: iosBundle })) {
    const { bytecode = 'Clock on', sources = ['/frontend/src/App.tsx'] } = bundle;
    await writeFile(path.join(directory, `${platform}.hbc`), bytecode);
    await writeFile(path.join(directory, `${platform}.hbc.map`), JSON.stringify({ sources }));
    fileMetadata[platform] = { bundle: `${platform}.hbc`, assets: [] };
  }
  await writeFile(path.join(directory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  return runScript('dev/scripts/checkBundle.ts', [directory], {});
}

it("accepts production modules and a library's own dev directory", async () => {
  const sources = ['/frontend/src/services/native/device.ts', '/node_modules/library/dev/a.js'];

  expect(await checkExport({ sources })).toMatchObject({ exitCode: 0, stderr: '' });
});

it.each([
  '/dev/fakes/FakeLocation.ts',
  '/dev/panel/DevPanel.tsx',
  '/dev/seed/staff.ts',
  '/domain/test/support/clockEventBuilders.ts',
])('rejects a bundle that contains %s', async (source) => {
  expect(await checkExport({ sources: [source] })).toMatchObject({
    exitCode: 1,
    stderr: `The ios bundle must not contain ${source}\n`,
  });
});

it('rejects a test password that was copied into a production module', async () => {
  expect(await checkExport({ bytecode: 'Clock onshiftlark-dev' })).toMatchObject({
    exitCode: 1,
    stderr: 'The ios bundle must not contain shiftlark-dev\n',
  });
});
