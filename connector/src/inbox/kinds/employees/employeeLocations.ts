import { toLocationKey } from '@shiftlark/domain/location';

import { formatList, quoteText } from '../../../formatting';
import type { FileContext } from '../../FileKind';
import { splitLocations } from './employeeColumns';
import { type EmployeeRecord, updateFields } from './employeeQuestions';

const LIST_FIELDS = ['locations', 'managedLocations'] as const;

/**
 * In a cell without semicolons, a comma either separates locations or is part of an address. It
 * separates if each part is a location in another cell. Any other cell's record waits for an answer.
 */
export function resolveCommaLists(
  records: EmployeeRecord[],
  { questionnaire }: FileContext,
): EmployeeRecord[] {
  const listedKeys = new Set(
    records
      .flatMap(({ fields }) => LIST_FIELDS.flatMap((field) => fields[field] ?? []))
      .map(toLocationKey),
  );

  function resolveText(text: string, { row }: EmployeeRecord): string[] | undefined {
    const parts = splitLocations(text, /,/);
    if (parts.length === 1 || parts.every((part) => listedKeys.has(toLocationKey(part))))
      return parts;
    const answer = questionnaire.askQuestion({
      topic: 'location-list',
      subject: toLocationKey(text),
      text: `Is ${quoteText(text)} one location or several?`,
      scope: 'rows',
      rows: [row],
      choices: [
        { value: 'several', label: `Several: ${formatList(parts.map(quoteText), 'conjunction')}` },
        { value: 'one', label: 'One, with a comma in its name' },
      ],
    });
    return answer && (answer === 'several' ? parts : [text]);
  }

  return records.flatMap((record) => {
    let resolvedRecord = record;
    for (const field of LIST_FIELDS) {
      const [text, ...otherTexts] = record.fields[field] ?? [];
      if (text === undefined || otherTexts.length > 0) continue;
      const locations = resolveText(text, record);
      if (!locations) return [];
      resolvedRecord = updateFields(resolvedRecord, { [field]: locations });
    }
    return resolvedRecord;
  });
}
