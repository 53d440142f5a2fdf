import type { DateRange } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount, truncateList } from '../../../formatting';
import type { PayDayException } from '../../../payDay/exceptions';
import type { ExportPreview } from '../../../payDay/previewExport';
import { type Notice, renderBanner, type Tone } from '../components/blocks';
import { type Content, html } from '../components/html';
import { formatDay, formatHours, formatSubject } from '../format';

const MAX_PROBLEM_COUNT = 20;
const MAX_EXPANDED_EXCEPTION_COUNT = 5;

export interface PreviewView {
  preview: ExportPreview;
  period: DateRange;
  today: string;
}

function renderExceptions(exceptions: PayDayException[], tone: Tone, predicate: string): Content {
  if (exceptions.length === 0) return null;
  const items = exceptions.map(
    (exception) =>
      html`<li>
        ${formatFullName(exception)}, ${formatDay(exception.date)}: ${exception.reason}
      </li>`,
  );
  return html`<details
    class="disclosure ${tone}"
    ${exceptions.length <= MAX_EXPANDED_EXCEPTION_COUNT && 'open'}
  >
    <summary>${formatSubject(exceptions.length, 'day')} ${predicate}</summary>
    <ul>
      ${items}
    </ul>
  </details>`;
}

export function renderPreviewNotices({ preview, period, today }: PreviewView): Content {
  const { problems, adjustments } = preview;
  const adjustmentHours = formatHours(sumBy(adjustments, ({ minutes }) => minutes));
  const [excludedDays, otherDays] = partition(preview.exceptions, ({ isHeldBack }) => isHeldBack);
  const notices = compact<Notice | false>([
    problems.length > 0 && {
      tone: 'error',
      title: 'No hours can be exported until these are fixed',
      lines: truncateList(uniq(problems), MAX_PROBLEM_COUNT),
    },
    preview.isInterrupted && {
      tone: 'warning',
      title: 'These hours are from an export that was interrupted',
      lines: ['Finish it, then look again for newer hours.'],
    },
    preview.hasMore && {
      tone: 'warning',
      title: 'More hours are due than one export holds',
      lines: ['Export these, then come back for the rest.'],
    },
    problems.length === 0 &&
      period.to >= today &&
      preview.timesheetCount > 0 && {
        tone: 'info',
        title: `This period runs until ${formatDay(period.to)}`,
        lines: ['If you export now, the rest of its hours come in a second file.'],
      },
    // The hours of an unknown pay group count as an adjustment until that problem is fixed.
    problems.length === 0 &&
      adjustments.length > 0 && {
        tone: 'info',
        title: `The total includes ${adjustmentHours} hours in ${formatCount(adjustments.length, 'adjustment')}`,
        lines: [
          'The table and the file leave adjustments out. After the export you get a list to enter by hand.',
        ],
      },
  ]);
  return [
    notices.map((notice) => renderBanner(notice)),
    renderExceptions(excludedDays, 'warning', 'not included until checked in the app'),
    renderExceptions(otherDays, 'neutral', 'worth a look'),
  ];
}
