import { existsSync } from 'node:fs';

import { Hono } from 'hono';
import { z } from 'zod';

import { readConfiguration, updateConfiguration } from '../../configuration';
import { LAYOUTS } from '../../payroll/layouts/layouts';
import { QuestionStore } from '../../questions/QuestionStore';
import { businessFormSchema, getBusinessValues, saveBusinessSettings } from '../forms/businessForm';
import { getPayrollValues, payrollFormSchema } from '../forms/payrollForm';
import { type OfficeEnv, parseForm, redirectTo, sendPage, submitForm } from '../http';
import type { Notice } from '../views/components/blocks';
import { renderAnswersPage } from '../views/settings/answersPage';
import { renderBusinessPage } from '../views/settings/businessPage';
import { renderPayrollPage } from '../views/settings/payrollPage';

const SAVED_NOTICE: Notice = { tone: 'success', title: 'Your settings are saved' };
const RULES_NEEDED_NOTICE: Notice = {
  tone: 'info',
  title: 'Your settings are saved. Now save your pay rules',
  lines: ['That file needs a pay category on every row. Name each as your payroll program does.'],
};

export const settingRoutes = new Hono<OfficeEnv>();

settingRoutes.get('/', async (context) => {
  const session = await context.var.office.openSession();
  return sendPage(context, renderBusinessPage({ values: getBusinessValues(session) }));
});

settingRoutes.post('/', (context) =>
  submitForm(context, {
    schema: businessFormSchema,
    renderPage: renderBusinessPage,
    saveData: async (settings) => {
      await context.var.office.runLocked((session) => saveBusinessSettings(session, settings));
      return { path: '/settings', notice: SAVED_NOTICE };
    },
  }),
);

settingRoutes.get('/payroll', async (context) => {
  const { payroll } = await readConfiguration(context.var.office.paths.configurationFile);
  return sendPage(context, renderPayrollPage({ values: getPayrollValues(payroll) }));
});

settingRoutes.post('/payroll', (context) =>
  submitForm(context, {
    schema: payrollFormSchema,
    renderPage: renderPayrollPage,
    saveData: (payroll) =>
      context.var.office.runLocked(async ({ paths }) => {
        await updateConfiguration(paths.configurationFile, { payroll });
        const needsRules = payroll.layout && LAYOUTS[payroll.layout].needsCategories;
        return needsRules && !existsSync(paths.payRulesFile)
          ? { path: '/settings/pay-rules', notice: RULES_NEEDED_NOTICE }
          : { path: '/settings/payroll', notice: SAVED_NOTICE };
      }),
  }),
);

settingRoutes.get('/answers', async (context) => {
  const store = await QuestionStore.load(context.var.office);
  return sendPage(context, renderAnswersPage(store.listRememberedQuestions()));
});

settingRoutes.post('/answers', async (context) => {
  const { id } = await parseForm(context, z.object({ id: z.string() }));
  await context.var.office.runLocked(async (session) => {
    const store = await QuestionStore.load(session);
    await store.removeQuestion(id);
  });
  return redirectTo(context, {
    path: '/settings/answers',
    notice: { tone: 'success', title: 'You will be asked that again' },
  });
});
