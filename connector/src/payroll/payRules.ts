import { compact } from 'es-toolkit/array/compact';
import get from 'es-toolkit/compat/get';
import { z } from 'zod';

import { ConnectorError } from '../errors';
import { CONDITION_NAMES, type GroupRules, groupRulesSchema, type RuleTable } from './ruleTable';
import { listUnreachableRules } from './unreachableRules';

export const DEFAULT_GROUP = 'default';

/** Each group's table, by its normalized name. */
export type PayRules = Map<string, RuleTable>;

function normalizeGroupName(name: string): string {
  return name.trim().toLowerCase();
}

function validateCategoryOrder(rules: GroupRules, context: z.RefinementCtx): void {
  const addIssue = (index: number, message: string): void =>
    context.addIssue({ code: 'custom', path: ['categories', index], message });

  const { categories } = rules;
  if (!categories.some((rule) => CONDITION_NAMES.every((name) => rule[name] === undefined))) {
    addIssue(
      categories.length - 1,
      'the last category must have no conditions, so that every minute has a category. Remove its conditions, or add one with only a name, such as "Ordinary"',
    );
    return;
  }
  for (const rule of listUnreachableRules(rules)) {
    addIssue(
      categories.indexOf(rule),
      'can never apply. Move it above the categories that take all its minutes, or check when overtime starts',
    );
  }
}

function validateGroupNames(groups: Record<string, unknown>, context: z.RefinementCtx): void {
  const names = Object.keys(groups).map(normalizeGroupName);
  if (!names.includes(DEFAULT_GROUP)) context.addIssue(`needs a group named "${DEFAULT_GROUP}"`);
  const repeatedName = names.find((name, index) => names.indexOf(name) < index);
  if (repeatedName) context.addIssue(`has two groups named "${repeatedName}"`);
}

export const payGroupSchema = groupRulesSchema.superRefine(validateCategoryOrder, {
  when: ({ issues }) => issues.length === 0,
});

/** The content of pay-rules.json. */
const payRulesFileSchema = z.strictObject({
  /** A remark for people. JSON has no comments. */
  description: z.string().optional(),
  holidays: z.array(z.iso.date('must be a date such as "2027-01-26"')).default([]),
  groups: z
    .record(z.string(), payGroupSchema, `needs a group named "${DEFAULT_GROUP}"`)
    .superRefine(validateGroupNames),
});
export type PayRulesFile = z.output<typeof payRulesFileSchema>;

/** Such as `Group "default", category 3 ("Weekend"): days: must be one of ...`. */
function describeIssue({ path, message }: z.core.$ZodIssue, json: unknown): string {
  const [section, groupName, field, index, ...rulePath] = path;
  const value: unknown = get(json, path);
  const text = typeof value === 'string' ? `"${value}" ${message}` : message;
  if (section !== 'groups' || groupName === undefined) return compact([section, text]).join(': ');

  const group = `Group "${String(groupName)}"`;
  if (typeof index !== 'number') return compact([group, field, text]).join(': ');
  const name: unknown = get(json, [section, groupName, 'categories', index, 'name']);
  const rule = `category ${index + 1}${typeof name === 'string' ? ` ("${name}")` : ''}`;
  return compact([`${group}, ${rule}`, rulePath[0], text]).join(': ');
}

/** Throws a `ConnectorError` of `heading` and a line for each invalid rule. */
export function parsePayRulesFile(json: unknown, heading?: string): PayRulesFile {
  const { data, error } = payRulesFileSchema.safeParse(json);
  if (!error) return data;
  const lines = error.issues.map((issue) => describeIssue(issue, json));
  throw new ConnectorError(compact([heading, ...lines]).join('\n  '));
}

export function toPayRules({ groups, holidays }: PayRulesFile): PayRules {
  return new Map(
    Object.entries(groups).map(([name, rules]) => [
      normalizeGroupName(name),
      { ...rules, holidays },
    ]),
  );
}

export function parsePayRules(json: unknown): PayRules {
  return toPayRules(parsePayRulesFile(json));
}

export function findRuleTable(payRules: PayRules, payGroup: string | null): RuleTable | undefined {
  return payRules.get(normalizeGroupName(payGroup ?? DEFAULT_GROUP));
}
