import type { DateRange } from '@shiftlark/domain/businessDate';
import type { RosterLeaveBlock } from '@shiftlark/domain/schemas/exportPreview';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { formatCount, formatDate, formatDateOrRange, formatDateRange } from '../formatting';
import { formatEmployee, formatHours } from '../outbox/cellFormats';
import type { EmployeePreview } from '../payDay/employeePreviews';
import type { ExportPreview } from '../payDay/previewExport';
import type { PayAdjustment, PayAmount } from '../payroll/payLine';
import { formatExceptions, formatHoursTotal } from './formatDelivery';

function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

function formatAmount({ category, minutes, units }: PayAmount): string {
  const quantity = units ? formatCount(units, 'unit') : `${formatHours(minutes)} hours`;
  return `${category ?? 'Worked'}: ${quantity}`;
}

function formatAdjustment(adjustment: PayAdjustment): string {
  return `Adjustment for ${formatDate(adjustment.date)}, ${formatAmount(adjustment)}. ${adjustment.reason}`;
}

function formatLeave({ type, start, end, startTime, endTime, weekdays }: RosterLeaveBlock): string {
  const parts = [
    weekdays && formatWeekdays(weekdays),
    formatDateOrRange(start, end),
    startTime && `${startTime} to ${endTime}`,
  ];
  return `${type || 'Leave'}: ${compact(parts).join(', ')}`;
}

function formatEmployeePreview(employee: EmployeePreview): string[] {
  const { days, exportedMinutes } = employee;
  const excludedDays = days.filter((day) => day.exceptions.some(({ isHeldBack }) => isHeldBack));
  const details = compact([
    `Rostered: ${formatHours(employee.rosteredMinutes)} hours`,
    exportedMinutes > 0 && `Exported earlier: ${formatHours(exportedMinutes)} hours`,
    ...employee.categoryTotals.map(formatAmount),
    ...days.flatMap((day) => day.adjustments).map(formatAdjustment),
    ...uniq(days.flatMap((day) => day.leaveBlocks)).map(formatLeave),
    ...employee.weeksToCheck.map(
      (week) => `Check ${formatDateRange(week)}: its leave is not counted toward weekly overtime.`,
    ),
    ...excludedDays.map(({ date }) => `Held back: ${formatDate(date)}`),
  ]);
  return [formatEmployee(employee), ...indentLines(details)];
}

export function formatPreview(preview: ExportPreview, period: DateRange): string[] {
  const { adjustments, questionnaire } = preview;
  return compact([
    preview.isInterrupted &&
      'These hours are from an export that was interrupted. Run sync to finish it, then look again for newer ones.',
    ...preview.employees.flatMap(formatEmployeePreview),
    `The export would write ${formatHoursTotal(preview)}.`,
    ...indentLines(preview.categoryTotals.filter(({ category }) => category).map(formatAmount)),
    adjustments.length > 0 && `  ${formatCount(adjustments.length, 'adjustment')} to enter by hand`,
    preview.hasMore &&
      'More timesheets are due than one preview holds. The export writes them too.',
    ...formatExceptions(preview.exceptions, period),
    ...questionnaire.listOpenQuestions().map(({ text }) => `The export will ask: ${text}`),
  ]);
}
