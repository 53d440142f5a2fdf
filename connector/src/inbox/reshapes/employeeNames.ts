import { compact } from 'es-toolkit/array/compact';
import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import { quoteText } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import { getCellText, replaceRows, setCells, type TextRow } from '../../table/TextTable';
import { type EmployeeDirectory, parseEmployeeNumber } from '../../values/EmployeeDirectory';
import { normalizeName } from '../../values/names';
import type { Reshape } from '../FileFormat';
import { EMPLOYEE_NUMBER, PERSON_COLUMNS } from '../kinds/commonColumns';

const MAX_SUGGESTION_COUNT = 5;
const UNASSIGNED_PATTERN =
  /^((open|available|empty)( shifts?)?|unassigned|unallocated|unfilled|vacant|tb[acd])$/i;

const OPEN_CHOICE = { value: 'open', label: 'Nobody, the shifts are available to everyone' };
const SKIP_CHOICE = { value: 'skip', label: 'Not an employee, leave the rows out' };

interface Person {
  name: string;
  email: string;
}

function readPerson(row: TextRow): Person {
  const nameParts = ['firstName', 'lastName'].map((key) => getCellText(row, key));
  return {
    name: getCellText(row, 'fullName') || compact(nameParts).join(' '),
    email: getCellText(row, 'email'),
  };
}

/** If the name and the e-mail address belong to different employees, both are returned. */
function listExactMatches({ name, email }: Person, employees: EmployeeDirectory): string[] {
  const nameMatches = name ? employees.listNumbersByName(name) : [];
  const emailMatches = employees.listNumbersByEmail(email || name);
  const commonMatches = intersection(nameMatches, emailMatches);
  return commonMatches.length > 0 ? commonMatches : union(nameMatches, emailMatches);
}

/** Returns an employee number or the value of one of `otherChoices`, or undefined until answered. */
function askForEmployee(
  row: TextRow,
  matches: string[],
  otherChoices: { value: string; label: string }[],
  context: ReadContext,
): string | undefined {
  const { employees, questionnaire } = context;
  const { name, email } = readPerson(row);
  const suggestions = uniq([...matches, ...employees.listNumbersBySimilarName(name)])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((value) => ({ value, label: employees.describeEmployee(value) }));
  const label = quoteText(compact([name, email]).join(', '));
  return questionnaire.askQuestion({
    topic: 'person',
    subject: [normalizeName(name), email.toLowerCase(), matches.toSorted()],
    text:
      matches.length > 0
        ? `More than one employee could be ${label}. Who is it?`
        : `No employee is exactly ${label}. A new starter needs a row in your staff list. Otherwise, who is it?`,
    scope: 'rows',
    rows: [row],
    choices: [...suggestions, ...otherChoices],
    typedValue: {
      label: 'Another employee number',
      parse: (text) => parseEmployeeNumber(text, context),
    },
  });
}

/** Fills in the Employee number of each row that has only a name or an e-mail address. */
export function createEmployeeLookup({ allowsUnassigned = false } = {}): Reshape {
  const otherChoices = allowsUnassigned ? [OPEN_CHOICE, SKIP_CHOICE] : [SKIP_CHOICE];

  return (table, context) => {
    const personKey = Object.keys(PERSON_COLUMNS).find((key) => table.indexesByKey.has(key));
    if (!personKey) return table;
    const findMatches = memoize((person: Person) => listExactMatches(person, context.employees), {
      getCacheKey: ({ name, email }) => `${name}\n${email}`,
    });

    /** Returns '' for nobody, and undefined to skip the row. */
    function findNumber(row: TextRow): string | undefined {
      const person = readPerson(row);
      if (!person.name && !person.email) return '';
      const matches = findMatches(person);
      if (matches.length === 1) return matches[0];
      if (allowsUnassigned && UNASSIGNED_PATTERN.test(person.name)) return '';

      const answer = askForEmployee(row, matches, otherChoices, context);
      if (answer === OPEN_CHOICE.value) return '';
      if (answer !== SKIP_CHOICE.value) return answer;
      const message = `Skipped the rows of ${quoteText(person.name || person.email)}, as you answered`;
      context.diagnostics.notes.push({ message });
      return undefined;
    }

    const rows = table.rows.map((row) => {
      if (row.isSkipped || getCellText(row, 'employeeExternalId')) return row;
      const text = findNumber(row);
      if (text === undefined) return { ...row, isSkipped: true };
      const { header } = row.cells[personKey] ?? EMPLOYEE_NUMBER;
      return setCells(row, { employeeExternalId: { header, text } });
    });
    return replaceRows(table, rows, ['employeeExternalId']);
  };
}
