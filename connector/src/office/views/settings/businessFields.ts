import { renderCard } from '../components/blocks';
import { type FormState, renderFieldRow, renderInput, renderSelect } from '../components/fields';
import type { Html } from '../components/html';
import { FREQUENCY_CHOICES, listCountryChoices, listCurrencyChoices } from './choices';

// Set-up and Settings share these fields.

export function renderCountryFields(form: FormState): Html {
  return renderFieldRow(
    renderSelect(form, {
      name: 'countryCode',
      label: 'Country',
      hint: 'Decides how dates and phone numbers are read.',
      choices: listCountryChoices(),
    }),
    renderSelect(form, {
      name: 'currency',
      label: 'Currency',
      hint: 'Shown on pay slips.',
      choices: listCurrencyChoices(),
    }),
  );
}

export function renderPayPeriodCard(form: FormState): Html {
  return renderCard(
    { title: 'Pay period' },
    renderFieldRow(
      renderSelect(form, { name: 'frequency', label: 'You pay', choices: FREQUENCY_CHOICES }),
      renderInput(form, {
        name: 'startDate',
        label: 'A pay period starts on',
        hint: 'Any one will do. Office works out the others.',
        type: 'date',
      }),
    ),
  );
}

export function renderBreakCard(form: FormState): Html {
  return renderCard(
    {
      title: 'Breaks',
      description:
        'When someone clocks no break, their default break from your staff list is taken off.',
    },
    renderFieldRow(
      renderInput(form, {
        name: 'defaultBreakThresholdMinutes',
        label: 'Shortest day that gets a default break, in hours',
        hint: 'With 5, a four-hour shift is paid in full. With 0, it loses the break too.',
        type: 'number',
      }),
      renderInput(form, {
        name: 'maxPaidBreakMinutes',
        label: 'Longest paid break, in minutes',
        hint: 'With 15, a clocked ten-minute rest is paid. With 0, no break is.',
        type: 'number',
      }),
    ),
  );
}
