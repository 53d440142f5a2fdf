import { FILE_KINDS } from '../../../inbox/fileKinds';
import { type Draft, getDraftPath } from '../../state/drafts';
import { renderSubmitButton } from '../components/buttons';
import { renderRadioCards } from '../components/fields';
import { html } from '../components/html';
import type { Page } from '../layout';
import { getKindChoice } from './fileKindLabels';

export function renderKindPage(draft: Draft): Page {
  const path = getDraftPath(draft);
  return {
    title: draft.name,
    section: 'files',
    isSubpage: true,
    content: html`<form class="stack" method="post" action="${path}/kind">
      <fieldset class="card">
        <legend>What is in it?</legend>
        <p class="muted">
          Once you have sent it, Office recognizes other files with the same columns.
        </p>
        ${renderRadioCards('prefix', FILE_KINDS.map(getKindChoice), draft.kind?.prefix)}
      </fieldset>
      <div class="actions">
        ${renderSubmitButton({ label: 'Continue' })}
        <button class="button secondary" formaction="${path}/discard">Cancel</button>
      </div>
    </form>`,
  };
}
