import { businessSchema } from '@shiftlark/domain/schemas/business';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';

import { ApiClient } from '../../api/ApiClient';
import {
  type Connection,
  connectionSchema,
  readApiSettings,
  saveConnection,
  toApiSettings,
} from '../../api/apiSettings';
import { initializeDirectory } from '../../directory/initializeDirectory';
import { ConnectorError } from '../../errors';
import { getSetupValues, saveBusinessSettings, setupFormSchema } from '../forms/businessForm';
import { type OfficeEnv, readForm, sendPage, submitForm } from '../http';
import type { Office } from '../Office';
import { renderBusinessStep, renderConnectionStep } from '../views/setupPages';

/** Rejects another business's key, which would receive this directory's settings and files. */
async function verifyConnection(office: Office, connection: Connection): Promise<void> {
  const api = new ApiClient(toApiSettings(connection));
  const { id, name } = await api.sendRequest('GET', '/connector/business', businessSchema);
  const businessIds = await office.businessIds.readKeys();
  if (businessIds.size > 0 && !businessIds.has(id)) {
    throw new ConnectorError(
      `That key belongs to ${name}, but this folder was set up for another business. Each business needs its own folder.`,
    );
  }
}

export const requireSetup: MiddlewareHandler<OfficeEnv> = async (context, next) =>
  (await context.var.office.isSetupComplete()) ? next() : context.redirect('/setup/business', 303);

export const setupRoutes = new Hono<OfficeEnv>();

setupRoutes.get('/', async (context) => {
  const { office } = context.var;
  const settings = await readApiSettings(office.host, office.directoryOptions).catch(() => null);
  office.unsavedKey = '';
  const form = { values: { apiUrl: settings?.apiUrl } };
  const isFirstRun = !(await office.isSetupComplete());
  return sendPage(context, renderConnectionStep(form, { isFirstRun, isKeyKept: false }));
});

setupRoutes.post('/', async (context) => {
  const { office } = context.var;
  const isFirstRun = !(await office.isSetupComplete());
  const connectorKey = (await readForm(context)).get('connectorKey') || office.unsavedKey;
  office.unsavedKey = connectorKey;

  return submitForm(context, {
    schema: z.preprocess((values: object) => ({ ...values, connectorKey }), connectionSchema),
    renderPage: (form) =>
      renderConnectionStep(form, { isFirstRun, isKeyKept: connectorKey !== '' }),
    saveData: async (connection) => {
      await verifyConnection(office, connection);
      await saveConnection(office.host, office.directoryOptions, connection);
      office.unsavedKey = '';
      if (isFirstRun) return { path: '/setup/business' };
      return {
        path: '/settings',
        notice: { tone: 'success', title: 'The address and key are saved' },
      };
    },
  });
});

setupRoutes.get('/business', async (context) => {
  const session = await context.var.office.openSession();
  return sendPage(context, renderBusinessStep({ values: await getSetupValues(session) }));
});

setupRoutes.post('/business', (context) => {
  const { office } = context.var;
  return submitForm(context, {
    schema: setupFormSchema,
    renderPage: renderBusinessStep,
    saveData: (settings) =>
      office.runLocked(async (session) => {
        await initializeDirectory(session.paths);
        await saveBusinessSettings(session, settings);
        await office.businessIds.addKeys([session.business.id]);
        return { path: '/' };
      }),
  });
});
