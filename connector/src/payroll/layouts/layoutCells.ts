import { minutesInHour } from 'date-fns/constants';

import type { DateOrder } from '../../values/dates';
import type { LayoutSettings } from '../layoutSettings';
import type { PayAmount, PayLine } from '../payLine';
import type { LayoutText } from './Layout';

export function getCategoryText({ code, category }: PayAmount): string {
  return code ?? category ?? '';
}

export function findJob({ location }: PayLine, { jobs }: LayoutSettings): string | null {
  return jobs.get(location?.toLowerCase() ?? '') ?? null;
}

export function listEmployeeTexts(line: PayLine, maxNumberLength?: number): LayoutText[] {
  return [
    { label: 'employee number', text: line.employeeExternalId, maxLength: maxNumberLength },
    { label: 'last name', text: line.lastName },
    { label: 'first name', text: line.firstName },
  ];
}

/** Rounds `minutes` to hundredths of an hour. */
export function toHundredths(minutes: number): number {
  return Math.round((minutes * 100) / minutesInHour);
}

export function formatHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

export function formatNumericDate(date: string, order: DateOrder, yearLength: 2 | 4): string {
  const [year, month, day] = [date.slice(4 - yearLength, 4), date.slice(5, 7), date.slice(8)];
  return order === 'DMY' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
}
