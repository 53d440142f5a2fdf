import { formatFullName } from '@shiftlark/domain/personName';

import type { ReadContext } from '../../table/columns';
import { getCellText, replaceRows, setCells, type TextTable } from '../../table/TextTable';
import { splitFullName } from '../../values/names';

/** Splits a Name column into First name and Last name. */
export function splitFullNames(table: TextTable, { employees }: ReadContext): TextTable {
  const { indexesByKey } = table;
  if (!indexesByKey.has('fullName') || indexesByKey.has('firstName')) return table;

  const rows = table.rows.map((row) => {
    const { header = '', text = '' } = row.cells.fullName ?? {};
    // Beside a Last name column, Name is the first name.
    if (indexesByKey.has('lastName')) return setCells(row, { firstName: { header, text } });

    // Ana de la Cruz Soto can be split in several ways, so an unchanged name keeps its stored split.
    const knownEmployee = employees.getEmployee(getCellText(row, 'externalId'));
    const { firstName, lastName } =
      knownEmployee && formatFullName(knownEmployee) === text ? knownEmployee : splitFullName(text);
    return setCells(row, {
      firstName: { header, text: firstName },
      lastName: { header, text: lastName },
    });
  });
  return replaceRows(table, rows, ['firstName', 'lastName']);
}
