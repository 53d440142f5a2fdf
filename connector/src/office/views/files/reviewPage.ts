import { formatFullName } from '@shiftlark/domain/personName';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { partition } from 'es-toolkit/array/partition';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatCount } from '../../../formatting';
import type { FileResult } from '../../../inbox/FileResult';
import type { FileSource } from '../../../inbox/FileSource';
import type { Diagnostic } from '../../../table/Diagnostics';
import type { Sheet } from '../../../table/readSheet';
import type { ColumnsForm } from '../../forms/columnsForm';
import { type Draft, getDraftPath } from '../../state/drafts';
import { renderBanner } from '../components/blocks';
import { createJobFields, renderFormButton } from '../components/buttons';
import { type Content, type Html, html } from '../components/html';
import { renderQuestions } from '../components/questions';
import type { Page } from '../layout';
import { renderChangesCard } from './changesCard';
import { renderColumnsCard } from './columnsCard';
import { COLUMNS_ADVICE, describeDiagnostic, renderDiagnosticsCard } from './diagnosticsCard';
import { getUnresolvedFilePath, renderDropZone } from './fileBlocks';
import { getKindChoice } from './fileKindLabels';

interface ReviewView {
  url: URL;
  source: Draft & FileSource;
  /** Whether the draft is of an inbox file that waits for answers. */
  isWaiting: boolean;
  result: FileResult;
  sheet: Sheet | undefined;
  columnsForm: ColumnsForm;
  employees: Employee[];
}

function hasRowNumber({ rowNumber }: Diagnostic): boolean {
  return rowNumber !== undefined;
}

function renderAnswerForm({ source, result, isWaiting }: ReviewView): Content {
  const path = `${getDraftPath(source)}/answers`;
  return renderQuestions(
    result.questions,
    isWaiting
      ? { path, label: 'Answer and send', fields: createJobFields() }
      : { path, label: 'Use these answers' },
  );
}

function renderErrorBanner(fileErrors: Diagnostic[], rowErrorCount: number): Html {
  const lines = fileErrors.map(({ cell, message }) => describeDiagnostic({ cell, message }));
  if (fileErrors.some((error) => error.settingAdvice)) lines.push(COLUMNS_ADVICE);
  if (rowErrorCount > 0)
    lines.push(
      'Fix the rows below in your program or spreadsheet, then drop the file on this page.',
    );
  return renderBanner({ tone: 'error', title: 'This file cannot be sent yet', lines });
}

function renderActions({ source, result }: ReviewView, isSendable: boolean): Html {
  const path = getDraftPath(source);
  const kindLabel = getKindChoice(source.kind).label.toLowerCase();
  const sendButton = renderFormButton({
    path: `${path}/send`,
    fields: createJobFields(),
    ...(result.status === 'partial'
      ? { label: 'Send without the waiting rows', variant: 'secondary' }
      : { label: `Send ${kindLabel}` }),
  });
  const discardPath = `${source.storedName ? getUnresolvedFilePath(source.storedName) : path}/discard`;
  return html`<div class="actions sticky">
    ${isSendable && html`<fieldset id="send">${sendButton}</fieldset>`}
    ${renderFormButton({ label: 'Discard', variant: 'secondary', path: discardPath })}
    <span class="hint send-hint">Press “Use these columns” before you send.</span>
  </div>`;
}

export function renderReviewPage(view: ReviewView): Page {
  const { url, source, result, sheet, employees, isWaiting } = view;
  const { status } = result;
  const isSendable = status === 'published' || (status === 'partial' && !isWaiting);
  const [rowErrors, fileErrors] = partition(result.errors, hasRowNumber);
  const [rowNotes, fileNotes] = partition(result.notes, hasRowNumber);
  const namesByNumber = new Map(
    employees.map((employee) => [employee.externalId, formatFullName(employee)]),
  );
  const hasLayoutError = fileErrors.length > 0 || rowErrors.some((error) => error.settingAdvice);
  const columnsCard = renderColumnsCard(source, view.columnsForm, hasLayoutError);
  const errorsCard = renderDiagnosticsCard(
    {
      title: `${formatCount(rowErrors.length, 'error')} to fix`,
      diagnostics: rowErrors,
      parameterName: 'errors',
    },
    sheet,
    url,
  );

  return {
    title: source.name,
    section: 'files',
    isSubpage: true,
    toolbar: html`<p class="muted">
      ${getKindChoice(source.kind).label} · ${sheet && `${formatCount(sheet.rows.length, 'row')} ·`}
      <a href="${getDraftPath(source)}/kind">Change kind</a>
    </p>`,
    content: [
      status === 'failed' && renderErrorBanner(fileErrors, rowErrors.length),
      status === 'skipped' &&
        renderBanner({
          tone: 'info',
          title: 'Nothing would be sent',
          lines: [upperFirst(result.summary)],
        }),
      renderAnswerForm(view),
      fileErrors.length > 0 ? [columnsCard, errorsCard] : [errorsCard, columnsCard],
      fileNotes.length > 0 &&
        renderBanner({
          tone: 'info',
          title: 'Good to know',
          lines: fileNotes.map(describeDiagnostic),
        }),
      renderDiagnosticsCard(
        { title: 'Rows worth a look', diagnostics: rowNotes, parameterName: 'notes' },
        sheet,
        url,
      ),
      isSendable && renderChangesCard(result, namesByNumber, url),
      rowErrors.length > 0 && renderDropZone(),
      renderActions(view, isSendable),
    ],
  };
}
