import { businessSchema } from '@shiftlark/domain/schemas/business';

import type { Choice } from '../components/fields';

function listNamedChoices(codes: string[], type: 'region' | 'currency'): Choice[] {
  const names = new Intl.DisplayNames('en', { type });
  return codes
    .map((value) => ({ value, label: names.of(value) ?? value }))
    .sort((left, right) => left.label.localeCompare(right.label, 'en'));
}

export function listCountryChoices(): Choice[] {
  return listNamedChoices(businessSchema.shape.countryCode.options, 'region');
}

export function listCurrencyChoices(): Choice[] {
  return listNamedChoices(Intl.supportedValuesOf('currency'), 'currency');
}

export const FREQUENCY_CHOICES: Choice[] = [
  { value: 'weekly', label: 'Every week' },
  { value: 'fortnightly', label: 'Every two weeks' },
  { value: 'four-weekly', label: 'Every four weeks' },
  { value: 'semimonthly', label: 'Twice a month, from the 1st and 16th' },
  { value: 'monthly', label: 'Every month' },
];

export const WEEKDAY_CHOICES: Choice[] = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
].map((label, index) => ({ value: String(index), label }));

export const DATE_ORDER_CHOICES: Choice[] = [
  { value: 'DMY', label: 'Day first: 31/12/2027' },
  { value: 'MDY', label: 'Month first: 12/31/2027' },
];

export const ENCODING_CHOICES: Choice[] = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Windows (ANSI)' },
  { value: 'utf-16le', label: 'Unicode (UTF-16)' },
];
