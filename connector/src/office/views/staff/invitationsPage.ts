import { basename } from 'node:path';

import { PRINTOUT_PATH } from '../../guards';
import { html } from '../components/html';
import type { Page } from '../layout';

export function renderInvitationsPage(pagePath: string): Page {
  return {
    title: 'Invitations',
    section: 'staff',
    isSubpage: true,
    toolbar: html`<button type="button" class="button primary" data-print>Print</button>`,
    content: html`<iframe
        title="Invitations to print"
        src="${PRINTOUT_PATH}/${encodeURIComponent(basename(pagePath))}"
      ></iframe>
      <p class="hint">To print them again later, open ${pagePath}</p>`,
  };
}
