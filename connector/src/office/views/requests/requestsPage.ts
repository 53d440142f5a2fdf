import { formatFullName } from '@shiftlark/domain/personName';
import type {
  ExportedLeaveEnding,
  ExportedShiftRequest,
} from '@shiftlark/domain/schemas/exportBatch';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';
import { MAX_DECISION_REASON_LENGTH } from '@shiftlark/domain/schemas/request';

import type { ManualEntry } from '../../state/manualEntries';
import { renderEmptyState } from '../components/blocks';
import { renderConfirmation, renderFormButton } from '../components/buttons';
import { renderInput } from '../components/fields';
import { type Html, html } from '../components/html';
import { paginateItems } from '../components/tables';
import { formatDayOfInstant } from '../format';
import type { Page } from '../layout';
import { renderLeaveEndingEntries } from './leaveEndingEntries';
import type { RequestSummary } from './requestSummaries';
import { renderAppDeclines, renderShiftEntries } from './shiftEntries';

interface RequestsView {
  url: URL;
  summaries: RequestSummary[];
  shiftEntries: ManualEntry<AppDecision>[];
  appDeclines: ExportedShiftRequest[];
  leaveEndingEntries: ManualEntry<ExportedLeaveEnding>[];
  timezone: string;
}

function renderDecisionButtons({ id, firstName }: RequestSummary, subject: string): Html {
  const path = '/requests';
  const declineButton = renderConfirmation(
    { label: 'Decline', subject },
    {
      title: `Decline ${firstName}’s request?`,
      text: `${firstName} is told in the app.`,
      label: 'Decline request',
      variant: 'danger',
      path,
      fields: { id, isApproved: 'false' },
    },
    renderInput(
      { values: {} },
      { name: 'reason', label: 'Reason (optional)', maxLength: MAX_DECISION_REASON_LENGTH },
    ),
  );
  return html`<div class="actions">
    ${declineButton}${renderFormButton({ label: 'Approve', subject, path, fields: { id, isApproved: 'true' } })}
  </div>`;
}

function renderRequest(request: RequestSummary, timezone: string): Html {
  const title = `${formatFullName(request)} · ${request.subject}`;
  const facts = [
    ...request.facts,
    { label: 'Asked', text: formatDayOfInstant(request.createdAt, timezone) },
  ];
  return html`<article class="card">
    <header>
      <div>
        <h2>${title}</h2>
        ${request.description}
      </div>
      ${renderDecisionButtons(request, title)}
    </header>
    <dl class="facts">
      ${facts.map(
        ({ label, text, isWarning }) =>
          html`<dt>${label}</dt>
            <dd class="${isWarning && 'is-warning'}">${text}</dd>`,
      )}
    </dl>
  </article>`;
}

export function renderRequestsPage({
  url,
  summaries,
  shiftEntries,
  appDeclines,
  leaveEndingEntries,
  timezone,
}: RequestsView): Page {
  const { items, pager } = paginateItems(summaries, url);
  return {
    title: 'Requests',
    section: 'requests',
    content: [
      summaries.length === 0 &&
        renderEmptyState({
          icon: 'requests',
          title: 'Nobody is waiting for an answer',
          text: 'Requests for leave, shifts and new details appear here as staff make them.',
        }),
      items.map((summary) => renderRequest(summary, timezone)),
      pager,
      renderShiftEntries(shiftEntries, timezone),
      renderAppDeclines(appDeclines, timezone),
      renderLeaveEndingEntries(leaveEndingEntries),
    ],
  };
}
