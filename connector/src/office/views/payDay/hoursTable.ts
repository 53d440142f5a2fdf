import { formatFullName } from '@shiftlark/domain/personName';
import type { RosterLeaveBlock } from '@shiftlark/domain/schemas/exportPreview';
import { compact } from 'es-toolkit/array/compact';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount, formatNumber } from '../../../formatting';
import type { DayPreview, EmployeePreview } from '../../../payDay/employeePreviews';
import type { ExportHours } from '../../../payDay/previewExport';
import type { PayAmount } from '../../../payroll/payLine';
import { renderChip } from '../components/blocks';
import { type Content, type Html, html } from '../components/html';
import {
  paginateItems,
  renderTableHead,
  renderTableRow,
  type TableColumn,
} from '../components/tables';
import {
  formatDay,
  formatHours,
  formatLeaveTimes,
  formatPeriod,
  formatQuantity,
  formatTimes,
  joinDetails,
  sortByName,
} from '../format';

const EMPTY_CELL = '–';

function formatHoursCell(minutes: number): string {
  return minutes === 0 ? EMPTY_CELL : formatHours(minutes);
}

/** Returns a cell for each of `categories`, and one for the total. */
function listFigures(amounts: PayAmount[], categories: PayAmount[]): Content[] {
  const categoryCells = categories.map(({ category, units }) => {
    const matches = amounts.filter((amount) => amount.category === category);
    if (!units) return formatHoursCell(sumBy(matches, (amount) => amount.minutes));
    const unitCount = sumBy(matches, (amount) => amount.units);
    return unitCount === 0 ? EMPTY_CELL : formatNumber(unitCount);
  });
  return [...categoryCells, formatHoursCell(sumBy(amounts, (amount) => amount.minutes))];
}

function describeLeave(block: RosterLeaveBlock): string {
  return compact([block.type || 'Leave', formatLeaveTimes(block)]).join(', ');
}

function describeWork(
  { timesheet, exportedMinutes, leaveBlocks }: DayPreview,
  timezone: string,
): string {
  const breakKind = timesheet?.isDefaultBreak ? 'default break' : 'break';
  return joinDetails(
    ...(timesheet?.workPeriods.map((workPeriod) => formatTimes(workPeriod, timezone)) ?? []),
    timesheet && timesheet.breakMinutes > 0 && `${timesheet.breakMinutes} min ${breakKind}`,
    exportedMinutes > 0 && `${formatHours(exportedMinutes)} hours exported earlier`,
    ...uniq(leaveBlocks.map(describeLeave)),
  );
}

function renderDayLabel(day: DayPreview, timezone: string): Html {
  const remarks = [
    ...day.exceptions.map(({ reason, isHeldBack }) =>
      isHeldBack ? `Not included: ${reason}` : reason,
    ),
    ...day.adjustments.map(
      (adjustment) =>
        `Adjustment: ${joinDetails(adjustment.category, formatQuantity(adjustment))}. ${adjustment.reason}`,
    ),
  ];
  return html`${formatDay(day.date)}
    <span class="hint">${describeWork(day, timezone)}</span>
    ${remarks.map((remark) => html`<p class="is-warning">${remark}</p>`)}`;
}

function renderEmployeeLabel(employee: EmployeePreview): Html {
  const { days, weeksToCheck } = employee;
  const excludedCount = days.filter((day) =>
    day.exceptions.some(({ isHeldBack }) => isHeldBack),
  ).length;
  const leaveCount = days.filter((day) => day.leaveBlocks.length > 0).length;
  const adjustmentCount = sumBy(days, (day) => day.adjustments.length);
  return html`<details>
    <summary>
      ${formatFullName(employee)}
      ${excludedCount > 0 && renderChip('warning', `${formatCount(excludedCount, 'day')} waiting`)}
      ${leaveCount > 0 && renderChip('leave', `Leave on ${formatCount(leaveCount, 'day')}`)}
      ${weeksToCheck.length > 0 && renderChip('warning', 'Check overtime')}
      ${adjustmentCount > 0 && renderChip('info', formatCount(adjustmentCount, 'adjustment'))}
    </summary>
    <p class="hint">Employee ${employee.employeeExternalId}</p>
    ${weeksToCheck.map((week) => html`<p class="is-warning">Leave in ${formatPeriod(week)} is not counted toward weekly overtime.</p>`)}
  </details>`;
}

/** Opening an employee's `details` shows the day rows of the same `tbody`. */
export function renderHoursTable(
  { employees, categoryTotals }: ExportHours,
  timezone: string,
  url: URL,
): Html {
  const totalRosteredMinutes = sumBy(employees, (employee) => employee.rosteredMinutes);
  const hasRoster = totalRosteredMinutes > 0;
  const categories = orderBy(
    categoryTotals.filter(({ category }) => category),
    ['minutes'],
    ['desc'],
  );
  const headers = compact([
    hasRoster && 'Rostered',
    ...categories.map(({ category, units }) => `${category}${units ? ' (units)' : ''}`),
    'Total',
  ]);
  const columns: TableColumn[] = [
    'Employee',
    ...headers.map((header) => ({ header, kind: 'number' as const })),
  ];

  function renderRow(
    label: Content,
    rosteredMinutes: number,
    amounts: PayAmount[],
    className?: string,
  ): Html {
    const rosterCell =
      hasRoster && html`<span class="muted">${formatHoursCell(rosteredMinutes)}</span>`;
    return renderTableRow(
      columns,
      compact([label, rosterCell, ...listFigures(amounts, categories)]),
      className,
    );
  }

  const { items, pager } = paginateItems(sortByName(employees), url);
  const bodies = items.map(
    (employee) =>
      html`<tbody>
        ${renderRow(renderEmployeeLabel(employee), employee.rosteredMinutes, employee.categoryTotals)}
        ${employee.days.map((day) => renderRow(renderDayLabel(day, timezone), day.rosteredMinutes, day.payLines, 'day'))}
      </tbody>`,
  );
  return html`<div class="card">
    <div class="scroller" tabindex="0" role="region" aria-label="Hours by employee">
      <table class="hours">
        ${renderTableHead(columns)}${bodies}
        <tfoot>
          ${renderRow('Everyone', totalRosteredMinutes, categoryTotals)}
        </tfoot>
      </table>
    </div>
    ${pager}
  </div>`;
}
