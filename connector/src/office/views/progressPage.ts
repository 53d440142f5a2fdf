import type { Job } from '../state/Job';
import { html } from './components/html';
import type { Page } from './layout';

export function renderProgressPage({ description: { title, section }, progress }: Job): Page {
  return {
    title,
    section,
    content: html`<section class="card empty" role="status">
      <span class="spinner"></span>
      <h2>${progress || 'Working on it...'}</h2>
      <p class="muted">
        This carries on if you leave or reload the page, and it is done only once.
      </p>
    </section>`,
  };
}
