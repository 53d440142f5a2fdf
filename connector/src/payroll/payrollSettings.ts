import { existsSync } from 'node:fs';

import { readSettingsFile } from '../directory/settingsFile';
import { ConnectorError } from '../errors';
import { formatList } from '../formatting';
import type { Session } from '../session';
import { LAYOUTS } from './layouts/layouts';
import { type LayoutSettings, layoutSettingsSchema } from './layoutSettings';
import { parsePayRules, type PayRules } from './payRules';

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
      `The ${label} layout needs ${formatList(missingNames, 'conjunction')} in the payroll section of connector.json.`,
    );
  }
}

/** Reads pay-rules.json, and throws unless the rules and the layout's settings are complete. */
export async function readPayrollSettings({
  paths,
  configuration: { payroll },
}: Session): Promise<PayrollSettings> {
  assertRequiredSettings(payroll);
  if (existsSync(paths.payRulesFile)) {
    return { ...payroll, payRules: parsePayRules(await readSettingsFile(paths.payRulesFile)) };
  }
  if (payroll.layout && LAYOUTS[payroll.layout].needsCategories) {
    throw new ConnectorError(
      `The ${LAYOUTS[payroll.layout].label} layout needs pay categories. Enter pay rules in Office's Settings, or in pay-rules.json.`,
    );
  }
  return { ...payroll, payRules: null };
}
