import { omit } from 'es-toolkit/object/omit';
import { Hono } from 'hono';

import { createPayCalendar } from '../../payroll/payCalendar';
import { DEFAULT_GROUP, findRuleTable, parsePayRules } from '../../payroll/payRules';
import {
  disablePayRules,
  readExampleRules,
  readPayRulesFile,
  savePayRulesFile,
} from '../../payroll/payRulesFile';
import { getToday } from '../../session';
import {
  applyRowAction,
  buildPayRulesJson,
  findFieldErrors,
  getPayRulesForm,
  type PayRulesForm,
  readPayRulesForm,
} from '../forms/payRulesForm';
import { categorizeSampleShift, getSampleValues } from '../forms/sampleShiftForm';
import {
  INVALID_FIELDS_MESSAGE,
  type OfficeContext,
  type OfficeEnv,
  readForm,
  redirectTo,
  sendPage,
} from '../http';
import {
  getGroupPath,
  type PayRulesView,
  renderPayRulesPage,
} from '../views/settings/payRulesPage';

/** Shows `form` with its sample shift's categories, or with its rules' errors. */
async function sendForm(
  context: OfficeContext,
  form: PayRulesForm,
  saveError?: unknown,
): Promise<Response> {
  const { office } = context.var;
  const storedFile = await readPayRulesFile(office.paths);
  const business = office.status.business ?? (await office.openSession()).business;
  const errors = findFieldErrors(form);
  // The error's own message uses the property names of pay-rules.json.
  const describeError = (error: unknown): string =>
    Object.keys(errors).length > 0 ? INVALID_FIELDS_MESSAGE : office.describeError(error);

  let sample: PayRulesView['sample'];
  try {
    const ruleTable = findRuleTable(
      parsePayRules(buildPayRulesJson(form, storedFile)),
      form.groupName,
    );
    sample = ruleTable
      ? categorizeSampleShift(form.values, ruleTable, createPayCalendar(business))
      : [];
  } catch (error) {
    sample = { failure: describeError(error) };
  }

  const groupNames = Object.keys(storedFile?.groups ?? {});
  const saveFailure = saveError ? describeError(saveError) : undefined;
  const page = renderPayRulesPage({ form, errors, groupNames, sample, saveFailure });
  return sendPage(context, page, saveFailure ? 422 : 200);
}

export const payRuleRoutes = new Hono<OfficeEnv>();

payRuleRoutes.get('/', async (context) => {
  const session = await context.var.office.openSession();
  const { group = DEFAULT_GROUP, example = '' } = context.req.query();
  const storedFile = await readPayRulesFile(session.paths);
  const form = getPayRulesForm(storedFile, group, await readExampleRules(example));
  return sendForm(context, {
    ...form,
    values: { ...form.values, ...getSampleValues(getToday(session)) },
  });
});

// Adds, moves or removes a row, or only recalculates the sample shift. It saves nothing.
payRuleRoutes.post('/', async (context) => {
  const fields = await readForm(context);
  return sendForm(context, applyRowAction(readPayRulesForm(fields), fields));
});

payRuleRoutes.post('/save', async (context) => {
  const { office } = context.var;
  const form = readPayRulesForm(await readForm(context));
  try {
    await office.runLocked(async ({ paths }) =>
      savePayRulesFile(paths, buildPayRulesJson(form, await readPayRulesFile(paths))),
    );
  } catch (error) {
    return sendForm(context, form, error);
  }
  return redirectTo(context, {
    path: getGroupPath(form.groupName),
    notice: { tone: 'success', title: 'Your pay rules are saved' },
  });
});

payRuleRoutes.post('/remove-group', async (context) => {
  const groupName = (await readForm(context)).get('groupName') ?? '';
  await context.var.office.runLocked(async ({ paths }) => {
    const file = await readPayRulesFile(paths);
    if (file) await savePayRulesFile(paths, { ...file, groups: omit(file.groups, [groupName]) });
  });
  return redirectTo(context, {
    path: '/settings/pay-rules',
    notice: { tone: 'success', title: 'The pay group is removed' },
  });
});

payRuleRoutes.post('/disable', async (context) => {
  await context.var.office.runLocked(({ paths }) => disablePayRules(paths));
  return redirectTo(context, {
    path: '/settings/pay-rules',
    notice: { tone: 'success', title: 'Pay rules are turned off' },
  });
});
