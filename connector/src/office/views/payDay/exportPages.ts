import { sumBy } from 'es-toolkit/math/sumBy';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatCount } from '../../../formatting';
import type { ExportSummary } from '../../../ledger/exportRecords';
import type { ImportPrefix } from '../../../outbox/hoursFiles';
import type { OutboxFile } from '../../../outbox/OutboxFile';
import type { ExportHours } from '../../../payDay/previewExport';
import { LAYOUT_NAMES, type LayoutName } from '../../../payroll/layoutSettings';
import type { PayAdjustment } from '../../../payroll/payLine';
import type { ManualEntry } from '../../state/manualEntries';
import { type Notice, renderBanner, renderCard, renderHero } from '../components/blocks';
import { renderFormButton, renderLinkButton } from '../components/buttons';
import { type Html, html } from '../components/html';
import { formatDayOfInstant, formatHours, formatPeriod, formatTime } from '../format';
import type { Page } from '../layout';
import { renderAdjustments } from './adjustments';
import { renderHoursTable } from './hoursTable';

export const IMPORT_FILE_LABELS: Record<ImportPrefix, string> = {
  timesheets: 'timesheets',
  'pay-lines': 'pay lines',
  myob: 'for MYOB',
  quickbooks: 'for QuickBooks',
  totals: 'totals',
  times: 'start and end times',
};

const FIRST_DOWNLOAD_NOTICE: Notice = {
  tone: 'info',
  title: 'Import this one file into your payroll program',
  lines: ['The outbox folder has the same hours, so import nothing from there as well.'],
};

const COPY_NOTICE: Notice = {
  tone: 'warning',
  title: 'A download from here is a copy',
  lines: ['If your payroll program already has these hours, importing the copy pays them twice.'],
};

interface ExportView {
  url: URL;
  summary: ExportSummary;
  timezone: string;
  isDownloaded: boolean;
  adjustments: ManualEntry<PayAdjustment>[];
}

function getExportPath({ id }: ExportSummary): string {
  return `/pay-day/exports/${id}`;
}

function renderDownloadButton(
  summary: ExportSummary,
  label: string,
  fields: Record<string, string>,
): Html {
  return renderFormButton({
    label,
    fields,
    variant: 'secondary',
    path: getExportPath(summary),
    isDownload: true,
  });
}

function renderOtherLayouts(summary: ExportSummary): Html {
  const links = LAYOUT_NAMES.filter((name) => name !== summary.importPrefix).map((name) =>
    renderLinkButton(`${getExportPath(summary)}/${name}`, {
      label: upperFirst(IMPORT_FILE_LABELS[name]),
    }),
  );
  return renderCard(
    {
      title: 'Did the import fail?',
      description: 'Get a copy of the same hours in another layout.',
    },
    html`<div class="actions">${links}</div>`,
  );
}

export function renderExportPage({
  url,
  summary,
  timezone,
  isDownloaded,
  adjustments,
}: ExportView): Page {
  const { createdAt, importPrefix, minutes, period, timesheetCount } = summary;
  const adjustmentMinutes = sumBy(adjustments, (adjustment) => adjustment.minutes);
  const hasImportFile = adjustments.length === 0 || minutes !== adjustmentMinutes;
  const hero = renderHero(
    {
      label: `Exported ${formatDayOfInstant(createdAt, timezone)}, ${formatTime(createdAt, timezone)}`,
      figure: `${formatHours(minutes)} hours`,
      detail:
        adjustments.length === 0
          ? formatCount(timesheetCount, 'timesheet')
          : `${formatHours(minutes - adjustmentMinutes)} in the file, and ${formatHours(adjustmentMinutes)} in adjustments`,
    },
    hasImportFile &&
      renderDownloadButton(summary, `Download ${IMPORT_FILE_LABELS[importPrefix]}`, {
        prefix: importPrefix,
      }),
  );
  return {
    title: formatPeriod(period),
    section: 'payDay',
    isSubpage: true,
    content: [
      hero,
      hasImportFile && renderBanner(isDownloaded ? COPY_NOTICE : FIRST_DOWNLOAD_NOTICE),
      renderAdjustments(adjustments, url),
      renderBanner(
        {
          tone: 'plain',
          title: 'Check the import',
          lines: ['Compare each person’s total with your payroll program.'],
        },
        renderLinkButton(`${getExportPath(summary)}/hours`, { label: 'See the hours' }),
      ),
      hasImportFile && renderOtherLayouts(summary),
    ],
  };
}

export function renderHoursPage(
  { period }: ExportSummary,
  hours: ExportHours,
  timezone: string,
  url: URL,
): Page {
  return {
    title: `Exported for ${formatPeriod(period)}`,
    section: 'payDay',
    isSubpage: true,
    content: [
      html`<p class="muted">
        These totals are those of the file, without any adjustments. Open a name to see each day.
      </p>`,
      renderHoursTable(hours, timezone, url),
    ],
  };
}

/** Another layout can hold other rows, so its adjustments are a file of their own. */
export function renderCopyPage(
  summary: ExportSummary,
  layout: LayoutName,
  files: OutboxFile[],
): Page {
  const titlesByPrefix: Record<string, string> = {
    [layout]: `The file to import: ${IMPORT_FILE_LABELS[layout]}`,
    'pay-adjustments': 'What to enter by hand with this layout',
  };
  const downloads = Object.entries(titlesByPrefix).map(([prefix, title]) => {
    const file = files.find((candidate) => candidate.prefix === prefix);
    return (
      file &&
      renderBanner(
        { tone: 'plain', title, lines: [formatCount(file.rowCount, file.rowNoun)] },
        renderDownloadButton(summary, 'Download', { prefix, layout }),
      )
    );
  });
  return {
    title: `A copy of the export for ${formatPeriod(summary.period)}`,
    section: 'payDay',
    isSubpage: true,
    content: [renderBanner(COPY_NOTICE), downloads],
  };
}
