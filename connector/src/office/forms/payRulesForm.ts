import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';

import { ConnectorError } from '../../errors';
import { payGroupSchema, type PayRulesFile } from '../../payroll/payRules';
import type { CategoryRule, GroupRules } from '../../payroll/ruleTable';
import type { FormValues } from '../views/components/fields';

const ROW_FIELD_NAMES = [
  'name',
  'code',
  'unitsName',
  'from',
  'to',
  'isOvertime',
  'afterOvertimeHours',
  'afterWorkedHours',
];

const INITIAL_RULES: GroupRules = { overtimeDay: 'timesheet', categories: [{ name: 'Ordinary' }] };

/** A time input cannot hold the rules' `24:00`. */
const END_OF_DAY = { rule: '24:00', input: '00:00' };

export interface CategoryRow {
  values: FormValues;
  days: string[];
}

/** One pay group and the holidays, as typed. */
export interface PayRulesForm {
  groupName: string;
  /** The group's name in the file. Empty for a group that is not in it. */
  storedGroupName: string;
  rows: CategoryRow[];
  holidays: string[];
  /** The group's overtime settings, and the sample shift. */
  values: FormValues;
}

export function getRowFieldName(name: string, rowIndex: number): string {
  return `${name}-${rowIndex}`;
}

function toRow({ days = [], ...rule }: CategoryRule): CategoryRow {
  const to = rule.to === END_OF_DAY.rule ? END_OF_DAY.input : rule.to;
  return { days, values: { ...mapValues(rule, String), to } };
}

function toNumber(text: string | undefined): number | undefined {
  return text ? Number(text) : undefined;
}

function toRuleJson({ values, days }: CategoryRow): object {
  return {
    ...pickBy(values, Boolean),
    days: days.length > 0 ? days : undefined,
    to: values.to === END_OF_DAY.input ? END_OF_DAY.rule : values.to || undefined,
    isOvertime: values.isOvertime ? values.isOvertime === 'true' : undefined,
    afterOvertimeHours: toNumber(values.afterOvertimeHours),
    afterWorkedHours: toNumber(values.afterWorkedHours),
  };
}

function isBlankRow({ values, days }: CategoryRow): boolean {
  return days.length === 0 && !Object.values(values).some(Boolean);
}

/** `exampleRules` replace the group's own. */
export function getPayRulesForm(
  file: PayRulesFile | null,
  groupName: string,
  exampleRules: GroupRules | undefined,
): PayRulesForm {
  const [storedGroupName = '', storedRules = INITIAL_RULES] =
    Object.entries(file?.groups ?? {}).find(
      ([name]) => name.toLowerCase() === groupName.toLowerCase(),
    ) ?? [];
  const { categories, ...settings } = exampleRules ?? storedRules;
  return {
    groupName: storedGroupName || groupName,
    storedGroupName,
    rows: categories.map(toRow),
    holidays: file?.holidays ?? [],
    values: mapValues(settings, String),
  };
}

export function readPayRulesForm(fields: URLSearchParams): PayRulesForm {
  const rows: CategoryRow[] = [];
  for (let index = 0; fields.has(getRowFieldName('name', index)); index += 1) {
    const entries = ROW_FIELD_NAMES.map(
      (name) => [name, fields.get(getRowFieldName(name, index)) ?? ''] as const,
    );
    rows.push({
      values: Object.fromEntries(entries),
      days: fields.getAll(getRowFieldName('days', index)),
    });
  }
  return {
    groupName: fields.get('groupName')?.trim() ?? '',
    storedGroupName: fields.get('storedGroupName') ?? '',
    rows,
    holidays: uniq(compact(fields.getAll('holidays'))).sort(),
    values: Object.fromEntries(fields),
  };
}

/** Applies the pressed button: `addRow`, `removeRow` or `moveRowUp`, whose value is a row index. */
export function applyRowAction(form: PayRulesForm, fields: URLSearchParams): PayRulesForm {
  const rows = [...form.rows];
  const { addRow, removeRow, moveRowUp } = Object.fromEntries(fields);
  if (addRow) rows.splice(Number(addRow), 0, { values: {}, days: [] });
  if (removeRow) rows.splice(Number(removeRow), 1);
  if (moveRowUp) rows.splice(Number(moveRowUp) - 1, 0, ...rows.splice(Number(moveRowUp), 1));
  return { ...form, rows };
}

function buildGroupJson({ rows, values }: PayRulesForm): unknown {
  return {
    dailyOvertimeHours: toNumber(values.dailyOvertimeHours),
    weeklyOvertimeHours: toNumber(values.weeklyOvertimeHours),
    overtimeDay: values.overtimeDay,
    categories: rows.filter((row) => !isBlankRow(row)).map(toRuleJson),
  };
}

/** Returns messages by field name. An error of a whole row has the row field name `category`. */
export function findFieldErrors(form: PayRulesForm): FormValues {
  const filledRowIndexes = form.rows.flatMap((row, index) => (isBlankRow(row) ? [] : index));
  const errors: FormValues = {};
  const { error } = payGroupSchema.safeParse(buildGroupJson(form));
  for (const { path, message } of error?.issues ?? []) {
    const [groupField, categoryIndex, rowField = 'category'] = path;
    const rowIndex = filledRowIndexes[Number(categoryIndex)];
    const fieldName =
      rowIndex === undefined ? String(groupField) : getRowFieldName(String(rowField), rowIndex);
    errors[fieldName] = message;
  }
  return errors;
}

/** Returns `file` with the group and holidays of `form`. `parsePayRules` validates the result. */
export function buildPayRulesJson(form: PayRulesForm, file: PayRulesFile | null): unknown {
  const { groupName, storedGroupName, holidays } = form;
  const otherGroups = omit(file?.groups ?? {}, [storedGroupName]);
  const otherNames = Object.keys(otherGroups).map((name) => name.toLowerCase());
  if (!groupName || otherNames.includes(groupName.toLowerCase())) {
    throw new ConnectorError('Give the pay group a name of its own.');
  }
  return { ...file, holidays, groups: { ...otherGroups, [groupName]: buildGroupJson(form) } };
}
