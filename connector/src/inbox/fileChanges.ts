import type { RecordChange, RecordValues } from '@shiftlark/domain/schemas/publish';
import { capitalize } from 'es-toolkit/string/capitalize';

import type { EmployeeDirectory } from '../values/EmployeeDirectory';

/** Returns the user-facing parts of a record, by any names, in display order. An empty one is omitted. */
export type ValuesDescriber = (
  values: RecordValues,
  change: RecordChange,
) => Record<string, string>;

/** A record that a file would add, change or cancel. */
export interface FileChange extends Pick<RecordChange, 'outcome' | 'notifiedEmployeeExternalIds'> {
  rowNumber?: number;
  /** The employee comes first. `previousText` is set where it differs from `text`. */
  parts: { text: string; previousText?: string }[];
}

export function describeChange(
  change: RecordChange,
  employees: EmployeeDirectory,
  describeValues: ValuesDescriber,
): FileChange {
  function describeRecord(values: RecordValues): Record<string, string> {
    const { employeeExternalId = change.employeeExternalId } = values;
    const employee = employeeExternalId
      ? employees.describeEmployee(String(employeeExternalId))
      : '';
    return { employee, ...describeValues(values, change) };
  }

  const { outcome, before, after, notifiedEmployeeExternalIds } = change;
  const texts = describeRecord(after ?? before ?? {});
  const previousTexts = before && after ? describeRecord(before) : texts;
  const parts = Object.entries(texts).flatMap(([name, text]): FileChange['parts'] => {
    const previousText = previousTexts[name] ?? '';
    if (text === previousText) return text ? [{ text }] : [];
    return [{ text: text || 'none', previousText: previousText || 'none' }];
  });
  if (before?.cancelled && !after?.cancelled) parts.push({ text: 'restored' });
  return { outcome, parts, notifiedEmployeeExternalIds };
}

/** Formats as "Priya Nair (1001), 1 Apr 2027, 07:00 to 15:00 (was 09:00 to 15:00)", on one line. */
export function formatChangeParts({ parts }: FileChange): string {
  return parts
    .map(({ text, previousText }) => (previousText ? `${text} (was ${previousText})` : text))
    .join(', ')
    .replace(/\p{Cc}+/gu, ' ');
}

export function formatChange(change: FileChange): string {
  return `${capitalize(change.outcome)}: ${formatChangeParts(change)}`;
}

export function countNotifiedEmployees(changes: FileChange[]): number {
  return new Set(changes.flatMap((change) => change.notifiedEmployeeExternalIds)).size;
}
