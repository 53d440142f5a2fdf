import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';

import { LAYOUTS } from '../../payroll/layouts/layouts';
import { type LayoutSettings, layoutSettingsSchema } from '../../payroll/layoutSettings';
import type { FormValues } from '../views/components/fields';

/** Reads lines such as `Harbour St = 100`. */
const pairsSchema = z.string().transform((text, context) => {
  const lines = text.split('\n').filter((line) => line.trim());
  const pairs = lines.map((line): [string, string] => {
    const [key = '', value = '', ...otherParts] = line.split('=').map((part) => part.trim());
    if (!key || !value || otherParts.length > 0) {
      context.addIssue(`“${line.trim()}” needs one = sign, with something on each side`);
    }
    return [key, value];
  });
  return Object.fromEntries(pairs);
});

function formatPairs(pairs: Map<string, string>): string {
  return [...pairs].map(([key, value]) => `${key} = ${value}`).join('\n');
}

/** Produces the `payroll` section of connector.json. An empty field is an unset setting. */
export const payrollFormSchema = z.preprocess(
  (values: FormValues) => pickBy(values, (text) => Boolean(text?.trim())),
  layoutSettingsSchema
    .extend({ jobs: pairsSchema.optional(), employeeNames: pairsSchema.optional() })
    .superRefine((settings, context) => {
      if (!settings.layout) return;
      const { label, requiredSettings = [] } = LAYOUTS[settings.layout];
      for (const name of requiredSettings.filter((requiredName) => !settings[requiredName])) {
        context.addIssue({ code: 'custom', path: [name], message: `${label} needs this` });
      }
    }),
);

export function getPayrollValues({ jobs, employeeNames, ...settings }: LayoutSettings): FormValues {
  return { ...settings, jobs: formatPairs(jobs), employeeNames: formatPairs(employeeNames) };
}
