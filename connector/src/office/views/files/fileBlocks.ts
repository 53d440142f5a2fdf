import type { UnresolvedFile } from '../../../inbox/UnresolvedFiles';
import { renderBanner } from '../components/blocks';
import { renderConfirmation, renderLinkButton, renderSubmitButton } from '../components/buttons';
import { renderTextArea } from '../components/fields';
import { type Html, html } from '../components/html';
import { renderIcon } from '../components/icons';

const STATUS_TEXTS = {
  failed: { tone: 'error', state: 'could not be read', effect: 'Nothing in it has been sent' },
  waiting: { tone: 'warning', state: 'needs an answer', effect: 'Nothing in it has been sent' },
  partial: { tone: 'warning', state: 'needs an answer', effect: 'Its other rows have been sent' },
} as const;

export function getUnresolvedFilePath(storedName: string): string {
  return `/files/failed/${encodeURIComponent(storedName)}`;
}

export function renderUnresolvedFile({ storedName, status, description }: UnresolvedFile): Html {
  const { tone, state, effect } = STATUS_TEXTS[status];
  const path = getUnresolvedFilePath(storedName);
  const discardButton = renderConfirmation(
    { label: 'Discard', variant: 'text', subject: storedName },
    {
      title: `Discard ${storedName}?`,
      text: 'It moves to the discarded folder inside failed, and nothing more is sent from it.',
      label: 'Discard file',
      path: `${path}/discard`,
    },
  );
  return renderBanner(
    { tone, title: `${storedName} ${state}`, lines: [`${description}. ${effect}.`] },
    html`<div class="actions">
      ${discardButton}${renderLinkButton(path, { label: 'Look at it', subject: storedName })}
    </div>`,
  );
}

export function renderDropZone(): Html {
  return html`<form class="drop-zone" method="post" action="/files" enctype="multipart/form-data">
    <span class="icon-circle">${renderIcon('upload')}</span>
    <div>
      <h2>Drop a file here, or paste cells from Excel</h2>
      <p class="muted">You see what it changes before anything is sent.</p>
    </div>
    <div class="actions">
      <label class="button primary"
        >Choose a file<input class="visually-hidden" type="file" name="file"
      /></label>
      <button type="button" class="button secondary" popovertarget="paste">Paste cells</button>
      <noscript>${renderSubmitButton({ label: 'Check the file', variant: 'secondary' })}</noscript>
    </div>
    <dialog id="paste" popover aria-label="Paste cells">
      <div class="stack">
        ${renderTextArea(
          { values: {} },
          {
            name: 'cells',
            label: 'Cells from your spreadsheet',
            hint: 'Select them with their column names, copy them, and paste them here.',
          },
        )}
        <div class="actions end">
          <button type="button" class="button text" popovertarget="paste">Cancel</button>
          ${renderSubmitButton({ label: 'Check the cells' })}
        </div>
      </div>
    </dialog>
  </form>`;
}
