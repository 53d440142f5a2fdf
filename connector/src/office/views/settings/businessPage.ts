import { renderBanner, renderCard } from '../components/blocks';
import { renderLinkButton } from '../components/buttons';
import {
  type FormState,
  renderFieldRow,
  renderForm,
  renderInput,
  renderSelect,
} from '../components/fields';
import type { Html } from '../components/html';
import type { Page } from '../layout';
import { renderBreakCard, renderCountryFields, renderPayPeriodCard } from './businessFields';
import { WEEKDAY_CHOICES } from './choices';
import { renderSettingsPage } from './settingsPage';

const PATH = '/settings';

function renderBusinessCard(form: FormState): Html {
  return renderCard(
    { title: 'Your business' },
    renderFieldRow(
      renderInput(form, { name: 'name', label: 'Name' }),
      renderInput(form, {
        name: 'taxNumber',
        label: 'Tax number (optional)',
        hint: 'Such as your ABN, for pay slips.',
      }),
    ),
    renderCountryFields(form),
    renderFieldRow(
      renderSelect(form, {
        name: 'weekStartsOn',
        label: 'The week starts on',
        hint: 'For the roster and weekly overtime.',
        choices: WEEKDAY_CHOICES,
      }),
    ),
  );
}

function renderReviewCard(form: FormState): Html {
  return renderCard(
    {
      title: 'When a manager checks hours',
      description:
        'A day over either limit is not exported until a manager has checked it in the app.',
    },
    renderFieldRow(
      renderInput(form, {
        name: 'maxMinutesOutsideRoster',
        label: 'Minutes outside the rostered shift',
        type: 'number',
      }),
      renderInput(form, {
        name: 'maxUnrosteredMinutes',
        label: 'Hours with no rostered shift',
        type: 'number',
      }),
    ),
  );
}

function renderRequestCard(form: FormState): Html {
  return renderCard(
    {
      title: 'Requests for shifts and cover',
      description: 'The first decision stands. Leave is always yours to decide.',
    },
    renderFieldRow(
      renderSelect(form, {
        name: 'canManagersFillPublishedShifts',
        label: 'Who decides for the shifts on your roster',
        hint: 'Managers always decide for the shifts that they post.',
        choices: [
          { value: 'true', label: 'Managers or the office' },
          { value: 'false', label: 'Only the office' },
        ],
      }),
    ),
  );
}

export function renderBusinessPage(form: FormState): Page {
  const content = renderForm(
    form,
    { path: PATH, submitLabel: 'Save settings' },
    renderBusinessCard(form),
    renderPayPeriodCard(form),
    renderBreakCard(form),
    renderReviewCard(form),
    renderRequestCard(form),
    renderBanner(
      {
        tone: 'plain',
        title: 'Your Shiftlark server',
        lines: ['Needed only if the server moves, or you are given a new key.'],
      },
      renderLinkButton('/setup', { label: 'Change the address or key' }),
    ),
  );
  return renderSettingsPage(PATH, content);
}
