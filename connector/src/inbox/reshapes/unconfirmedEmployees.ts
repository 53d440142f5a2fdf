import { getCellText, type TextTable } from '../../table/TextTable';
import type { FileContext } from '../FileKind';

/**
 * Skips the rows of each number whose holder is the subject of an open question, and makes the file
 * wait for that question. A new person's pay slip would otherwise reach the number's former holder.
 */
export function skipUnconfirmedEmployees(
  table: TextTable,
  { employeeQuestions, questionnaire }: FileContext,
): TextTable {
  const questionsByNumber = new Map(
    employeeQuestions.map((question) => [question.employeeNumber?.toLowerCase(), question]),
  );
  const rows = table.rows.map((row) => {
    const question = questionsByNumber.get(getCellText(row, 'employeeExternalId').toLowerCase());
    if (!question || row.isSkipped) return row;
    questionnaire.addOpenQuestion(question, [row]);
    return { ...row, isSkipped: true };
  });
  return { ...table, rows };
}
