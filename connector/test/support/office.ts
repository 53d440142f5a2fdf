import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unescape } from 'es-toolkit';

import { it as apiTest } from '../../../backend/test/support/fixtures';
import { startTestOffice } from '../../../dev/harness/office';
import { startStubServer } from './stubServer';

export const PAY_PERIOD = { frequency: 'weekly', startDate: '2027-03-03' };

async function readPage(response) {
  const html = await response.text();
  const { pathname: path } = new URL(response.url);
  return {
    html,
    path,
    status: response.status,
    text: unescape(html.replaceAll(/<[^>]*>/g, ' ')).replaceAll(/\s+/g, ' '),
    getFieldValue: (name) =>
      unescape(new RegExp(`name="${name}"[^>]*?value="([^"]*)"`).exec(html)[1]),
  };
}

function createOfficeFixture(office) {
  const getPath = (relativePath) => join(office.directory, relativePath);
  const submitForm = async (path, fields = {}) =>
    readPage(await office.fetchPath(path, new URLSearchParams(fields)));

  return {
    ...office,
    getPath,
    submitForm,
    openPage: async (path) => readPage(await office.fetchPath(path)),
    writeFile: (relativePath, content) => writeFileSync(getPath(relativePath), content),
    readJson: (relativePath) => JSON.parse(readFileSync(getPath(relativePath), 'utf8')),
    listFiles: (relativePath) => readdirSync(getPath(relativePath)).sort(),

    async uploadFile(name, content) {
      const body = new FormData();
      body.set('file', new File([content], name));
      return readPage(await office.fetchPath('/files', body));
    },

    /** Submits a form that starts a job, and returns the page that follows the job. */
    async runJob(path, fields = {}) {
      let page = await submitForm(path, { jobId: randomUUID(), ...fields });
      while (page.path.startsWith('/jobs/') && page.status === 200)
        page = await this.openPage(page.path);
      return page;
    },

    /** Marks the first manual entry of the page at `path`, and returns that page again. */
    async markAsEntered(path) {
      const key = (await this.openPage(path)).getFieldValue('key');
      return submitForm('/manual-entries', { key, isEntered: 'true', returnPath: path });
    },

    /** Points Office at a server that returns 503, and returns the function that undoes it. */
    async disconnect() {
      const { environment } = office.host;
      const apiUrl = environment.SHIFTLARK_API_URL;
      const stub = await startStubServer((_request, response) => response.writeHead(503).end());
      Object.assign(environment, stub.environment);
      return () => (environment.SHIFTLARK_API_URL = apiUrl);
    },
  };
}

export const it = apiTest.extend({
  /** Has no address, key or settings. */
  newOffice: async ({ api }, use) => {
    const office = await startTestOffice(api.getCurrentTime);
    await use(createOfficeFixture(office));
    await office.stop();
  },
  /** Its last pay period is 3 to 9 March. */
  office: async ({ api, business }, use) => {
    const office = createOfficeFixture(await startTestOffice(api.getCurrentTime, business));
    office.writeFile('connector.json', JSON.stringify({ payPeriod: PAY_PERIOD }));
    await use(office);
    await office.stop();
  },
});
