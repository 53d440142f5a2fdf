import { renderBanner, renderEmptyState } from './components/blocks';
import { renderConfirmation, renderFormButton, renderLinkButton } from './components/buttons';
import { html } from './components/html';
import { renderIcon } from './components/icons';
import type { Page } from './layout';
import { getSection, SECTIONS } from './sections';

/** With `fields`, a retry posts them to `path`. */
export interface Retry {
  path: string;
  fields?: URLSearchParams;
}

export function renderErrorPage(
  message: string,
  { path, fields }: Retry,
  isConnected: boolean,
): Page {
  const button = { label: 'Try again', variant: 'primary' } as const;
  const section = getSection(path);
  return {
    title: SECTIONS[section].label,
    section,
    content: html`<section class="card empty" role="alert">
      <span class="icon-circle warning">${renderIcon('alert')}</span>
      <h2>${isConnected ? 'That did not work' : 'Office is not connected'}</h2>
      <div>${message.split('\n').map((line) => html`<p>${line}</p>`)}</div>
      ${fields && html`<p class="muted">What you entered is kept, and goes with your next try.</p>`}
      ${!isConnected && html`<p class="muted">Staff can still clock on and off. Files in the inbox wait there.</p>`}
      <div class="actions">
        ${fields ? renderFormButton({ ...button, path, fields: [...fields] }) : renderLinkButton(path, button)}
        ${!isConnected && renderLinkButton('/setup', { label: 'Change the address or key' })}
      </div>
    </section>`,
  };
}

export function renderOtherConsumerPage(consumerName: string): Page {
  const confirmation = renderConfirmation(
    { label: 'Use this folder' },
    {
      title: 'Receive the hours here?',
      text: 'The other folder stops receiving them. If you can, first copy its ledger folder into this one.',
      label: 'Receive them here',
      path: '/pay-day/consumer',
    },
  );
  const lines = [
    `${consumerName} receives them. Only one folder can, so that no hour is paid twice.`,
  ];
  return {
    title: 'Pay day',
    section: 'payDay',
    content: renderBanner(
      { tone: 'warning', title: 'This folder does not receive the hours', lines },
      confirmation,
    ),
  };
}

export function renderNotFoundPage(): Page {
  return {
    title: 'Page not found',
    section: 'today',
    content: renderEmptyState(
      {
        icon: 'files',
        title: 'There is nothing at this address',
        text: 'Choose a page on the left.',
      },
      renderLinkButton('/', { label: 'Go to Today' }),
    ),
  };
}
