import { lowerCase } from 'es-toolkit/string/lowerCase';

import { ConnectorError } from '../errors';
import { formatList } from '../formatting';
import type { Session } from '../session';
import { LAYOUTS } from './layouts/layouts';
import { type LayoutSettings, layoutSettingsSchema } from './layoutSettings';
import { type PayRules, toPayRules } from './payRules';
import { readPayRulesFile } from './payRulesFile';

export interface PayrollSettings extends LayoutSettings {
  /** Null without pay-rules.json. */
  payRules: PayRules | null;
}

export const DEFAULT_PAYROLL_SETTINGS: PayrollSettings = {
  ...layoutSettingsSchema.parse({}),
  payRules: null,
};

export function assertRequiredSettings(settings: LayoutSettings): void {
  if (!settings.layout) return;
  const { label, requiredSettings = [] } = LAYOUTS[settings.layout];
  const missingNames = requiredSettings.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new ConnectorError(
      `The ${label} layout needs the ${formatList(missingNames.map(lowerCase), 'conjunction')} in your payroll settings.`,
    );
  }
}

/** Reads pay-rules.json, and throws unless the rules and the layout's settings are complete. */
export async function readPayrollSettings({
  paths,
  configuration: { payroll },
}: Session): Promise<PayrollSettings> {
  assertRequiredSettings(payroll);
  const file = await readPayRulesFile(paths);
  if (file) return { ...payroll, payRules: toPayRules(file) };
  if (payroll.layout && LAYOUTS[payroll.layout].needsCategories) {
    throw new ConnectorError(
      `The ${LAYOUTS[payroll.layout].label} layout needs pay categories, so set up your pay rules first.`,
    );
  }
  return { ...payroll, payRules: null };
}
