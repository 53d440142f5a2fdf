import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { it as apiTest, TEST_NOW } from '../../../backend/test/support/fixtures';
import { runScript } from '../../../dev/harness/runScript';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { runProgram } from '../../src/program';
import { runInSession } from '../../src/session';

/** A connector directory. `runCommand` runs in this process, and `runProcess` in its own. */
function createConnectorFixture(business, directory) {
  const environment = {
    SHIFTLARK_API_URL: business.apiUrl,
    SHIFTLARK_CONNECTOR_KEY: business.connectorKey,
  };
  const host = {
    environment,
    workingDirectory: directory,
    getCurrentTime: () => new Date(TEST_NOW),
    sleep: async () => {},
  };
  const getPath = (relativePath) => join(directory, relativePath);

  /** `content` is text, bytes or an array of lines. The file is too old for `sync` to wait. */
  function writeFile(relativePath, content) {
    mkdirSync(dirname(getPath(relativePath)), { recursive: true });
    writeFileSync(getPath(relativePath), Array.isArray(content) ? content.join('\n') : content);
    const savedAt = new Date(Date.now() - 60_000);
    utimesSync(getPath(relativePath), savedAt, savedAt);
  }

  async function runCommand(commandArguments, hostOverrides = {}) {
    const resultLines = [];
    const statusLines = [];
    const exitCode = await runProgram(commandArguments, {
      ...host,
      printResult: (line) => resultLines.push(line.trim()),
      printStatus: (line) => statusLines.push(line),
      ...hostOverrides,
      environment: { ...environment, ...hostOverrides.environment },
    });
    return { exitCode, resultLines, statusLines };
  }

  function runProcess(commandArguments, otherEnvironment = {}) {
    return runScript('connector/src/main.ts', commandArguments, {
      ...environment,
      ...otherEnvironment,
      INIT_CWD: directory,
    });
  }

  /** `details` are the errors or notes that are printed under the file's own line. */
  async function syncFile(fileName, content, ...options) {
    writeFile(`inbox/${fileName}`, content);
    const { exitCode, resultLines } = await runCommand(['sync', ...options]);
    const [summary, ...details] = resultLines;
    return { exitCode, summary, details };
  }

  return {
    directory,
    environment,
    getPath,
    writeFile,
    runCommand,
    runProcess,
    runInSession: (task) => runInSession(host, { directory }, task),
    syncFile,
    writeConfiguration: (settings) => writeFile('connector.json', JSON.stringify(settings)),
    readFile: (relativePath) => readFileSync(getPath(relativePath), 'utf8'),
    listFiles: (relativePath) => readdirSync(getPath(relativePath)).sort(),
  };
}

async function provideConnectorFixture({ business }, use) {
  const directory = mkdtempSync(join(tmpdir(), 'shiftlark-connector-'));
  const fixture = createConnectorFixture(business, directory);
  fixture.writeConfiguration({});
  await use(fixture);
  rmSync(directory, { recursive: true });
}

export const it = apiTest.extend({
  cli: provideConnectorFixture,
  otherCli: provideConnectorFixture,
});

/** For files that refer to employee 1001, whether or not the test uses the account. */
export const itWithEmployee = it.extend({
  numberedEmployee: [
    async ({ business }, use) => use(await createTestEmployee(business, { externalId: '1001' })),
    { auto: true },
  ],
});
