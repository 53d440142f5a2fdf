import type { DateRange } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { DueHours, Overview } from '@shiftlark/domain/schemas/overview';

import { formatCount } from '../../formatting';
import type { UnresolvedFile } from '../../inbox/UnresolvedFiles';
import type { PayAdjustment } from '../../payroll/payLine';
import type { ManualEntry } from '../state/manualEntries';
import { renderBanner, renderHero } from './components/blocks';
import { renderLinkButton } from './components/buttons';
import type { Content, Html } from './components/html';
import { renderDataStatus } from './dataStatus';
import { renderDropZone, renderUnresolvedFile } from './files/fileBlocks';
import { formatDay, formatDayOfInstant, formatHours, formatPeriod, formatSubject } from './format';
import type { Page } from './layout';
import { renderAdjustments } from './payDay/adjustments';

interface TodayView {
  url: URL;
  today: string;
  timezone: string;
  period: DateRange;
  overview: Overview;
  dueHours: DueHours;
  /** Those who are employed today, and not suspended. */
  employees: Employee[];
  unresolvedFiles: UnresolvedFile[];
  shiftEntryCount: number;
  leaveEndingCount: number;
  adjustments: ManualEntry<PayAdjustment>[];
  syncFailure: string | undefined;
}

function renderWelcome(): Html {
  return renderHero(
    {
      label: 'You are set up',
      figure: 'Start with your staff list',
      detail: 'Then send the roster, and print an invitation for each person.',
    },
    renderLinkButton('/files', { label: 'Send a file' }),
  );
}

function renderPayPeriod({ today, period, dueHours }: TodayView): Html {
  const { readyMinutes, reviewDayCount } = dueHours;
  return renderHero(
    {
      label: `Pay period ${formatPeriod(period)}`,
      figure: `${formatHours(readyMinutes)} hours ${period.to < today ? 'ready' : 'so far'}`,
      detail: `${reviewDayCount > 0 ? formatSubject(reviewDayCount, 'day') : 'No day is'} waiting for a manager or a clock off`,
    },
    renderLinkButton('/pay-day', { label: 'Open pay day' }),
  );
}

function renderPendingRequests({ overview, timezone }: TodayView): Content {
  const { pendingRequestCount, oldestRequest } = overview;
  if (!oldestRequest) return null;
  const origin = `from ${formatFullName(oldestRequest)}, on ${formatDayOfInstant(oldestRequest.createdAt, timezone)}`;
  return renderBanner(
    {
      tone: 'plain',
      title: `${formatSubject(pendingRequestCount, 'request')} waiting`,
      lines: [`${pendingRequestCount === 1 ? 'It' : 'The oldest'} came ${origin}`],
    },
    renderLinkButton('/requests', { label: 'Answer' }),
  );
}

function renderShiftEntries({ shiftEntryCount }: TodayView): Content {
  if (shiftEntryCount === 0) return null;
  return renderBanner(
    {
      tone: 'plain',
      title: `${formatCount(shiftEntryCount, 'shift')} to put in your roster`,
      lines: ['Decided by a manager in the app'],
    },
    renderLinkButton('/requests#manual-entries', { label: 'See the list' }),
  );
}

function renderLeaveEndings({ leaveEndingCount }: TodayView): Content {
  if (leaveEndingCount === 0) return null;
  return renderBanner(
    {
      tone: 'plain',
      title: `${formatCount(leaveEndingCount, 'unavailable time')} to remove from your roster`,
      lines: ['Ended early by staff in the app'],
    },
    renderLinkButton('/requests#leave-endings', { label: 'See who' }),
  );
}

export function renderTodayPage(view: TodayView): Page {
  const { today, employees, syncFailure } = view;
  return {
    title: formatDay(today, 'EEEE d MMMM'),
    section: 'today',
    content: [
      employees.length === 0 ? renderWelcome() : renderPayPeriod(view),
      syncFailure &&
        renderBanner({
          tone: 'warning',
          title: 'The last check of the inbox and outbox did not finish',
          lines: syncFailure.split('\n'),
        }),
      view.unresolvedFiles.map(renderUnresolvedFile),
      renderPendingRequests(view),
      renderShiftEntries(view),
      renderLeaveEndings(view),
      renderAdjustments(view.adjustments, view.url),
      renderDataStatus(view.overview, employees, today),
      renderDropZone(),
    ],
  };
}
