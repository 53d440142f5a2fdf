import {
  type PublishedLeaveBalance,
  publishedLeaveBalanceSchema,
} from '@shiftlark/domain/schemas/leaveBalance';
import { groupBy } from 'es-toolkit/array/groupBy';

import { formatList, quoteText } from '../../../formatting';
import type { FileContext } from '../../FileKind';
import type { PublicationOutcome, SourceRecord } from '../../publishing';

type BalanceRecord = SourceRecord<PublishedLeaveBalance>;
type BalanceChange = PublicationOutcome['changes'][number];

function listBalances(
  changes: BalanceChange[],
  outcome: BalanceChange['outcome'],
): PublishedLeaveBalance[] {
  return changes
    .filter((change) => change.outcome === outcome)
    .map(({ employeeExternalId, before, after }) =>
      publishedLeaveBalanceSchema.parse({ ...(after ?? before), employeeExternalId }),
    );
}

/** Returns one employee's `records` with any removals, or none until the questions are answered. */
function resolveEmployeeTypes(
  records: BalanceRecord[],
  changes: BalanceChange[],
  { questionnaire }: FileContext,
): BalanceRecord[] {
  const newTypes = listBalances(changes, 'added')
    .map(({ type }) => type)
    .sort();
  const rows = records.map(({ row }) => row);
  const [row] = rows;
  if (!row || newTypes.length === 0) return records;

  const unlistedChanges = changes.filter(({ rowNumber }) => rowNumber === undefined);
  const omittedBalances = listBalances(unlistedChanges, 'cancelled');
  const answers = omittedBalances.map(({ type }) =>
    questionnaire.askQuestion({
      topic: 'leave-type',
      subject: [type, ...newTypes].map((name) => name.toLowerCase()),
      text: `The file adds ${formatList(newTypes.map(quoteText), 'conjunction')} and leaves out ${quoteText(type)}. Has ${quoteText(type)} been replaced?`,
      scope: 'rows',
      rows,
      choices: [
        { value: 'yes', label: 'Yes, remove the old balance' },
        { value: 'no', label: 'No, show both' },
      ],
    }),
  );
  if (answers.includes(undefined)) return [];
  const removals = omittedBalances
    .filter((_, index) => answers[index] === 'yes')
    .map((balance) => ({ row, fields: { ...balance, removed: true } }));
  return [...records, ...removals];
}

/**
 * Asks about each stored type that an employee's rows omit while they add another. `changes` are
 * those of a dry run with `replaceTypes`.
 */
export function resolveRenamedTypes(
  records: BalanceRecord[],
  changes: BalanceChange[],
  context: FileContext,
): BalanceRecord[] {
  const recordGroups = groupBy(records, ({ fields }) => fields.employeeExternalId);
  const changeGroups = groupBy(changes, ({ employeeExternalId }) => employeeExternalId ?? '');
  return Object.entries(recordGroups).flatMap(([employeeNumber, employeeRecords]) =>
    resolveEmployeeTypes(employeeRecords, changeGroups[employeeNumber] ?? [], context),
  );
}
