import { renderBanner, renderCard } from './components/blocks';
import { type FormState, renderForm, renderInput } from './components/fields';
import { html } from './components/html';
import type { Page } from './layout';
import {
  renderBreakCard,
  renderCountryFields,
  renderPayPeriodCard,
} from './settings/businessFields';

export function renderConnectionStep(
  form: FormState,
  { isFirstRun, isKeyKept }: { isFirstRun: boolean; isKeyKept: boolean },
): Page {
  const card = renderCard(
    {
      title: 'Connect to your Shiftlark server',
      description: 'Whoever runs the server can give you both of these.',
    },
    renderInput(form, {
      name: 'apiUrl',
      label: 'Server address',
      hint: 'Such as https://shiftlark.example.com',
    }),
    renderInput(form, {
      name: 'connectorKey',
      label: 'Connector key',
      type: 'password',
      hint: isKeyKept
        ? 'Leave this empty to try the same key again.'
        : 'It opens everyone’s pay, so Office saves it where only you can read it and never shows it.',
    }),
  );
  const content = renderForm(form, { path: '/setup', submitLabel: 'Check and connect' }, card);
  if (!isFirstRun)
    return { title: 'Address and key', section: 'settings', isSubpage: true, content };
  return { title: 'Welcome to Office', toolbar: html`<p class="muted">Step 1 of 2</p>`, content };
}

export function renderBusinessStep(form: FormState): Page {
  const { name } = form.values;
  return {
    title: 'How you pay',
    toolbar: html`<p class="muted">Step 2 of 2</p>`,
    content: renderForm(
      form,
      { path: '/setup/business', submitLabel: 'Finish set-up' },
      name &&
        renderBanner({
          tone: 'success',
          title: `Connected to ${name}`,
          lines: ['You can change all of this later in Settings.'],
        }),
      renderCard({ title: 'Where you are' }, renderCountryFields(form)),
      renderPayPeriodCard(form),
      renderBreakCard(form),
    ),
  };
}
