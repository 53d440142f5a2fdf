import { FILE_KINDS } from '../../../inbox/fileKinds';
import { requestsFile } from '../../../inbox/kinds/requests';
import type { UnresolvedFile } from '../../../inbox/UnresolvedFiles';
import { type Draft, getDraftPath } from '../../state/drafts';
import { renderBanner, renderCard } from '../components/blocks';
import { renderLinkButton } from '../components/buttons';
import { type Html, html } from '../components/html';
import { renderTable } from '../components/tables';
import type { Page } from '../layout';
import { renderDropZone, renderUnresolvedFile } from './fileBlocks';
import { getKindChoice } from './fileKindLabels';

interface FilesView {
  inboxDirectory: string;
  unresolvedFiles: UnresolvedFile[];
  drafts: Draft[];
}

function renderDraft(draft: Draft): Html {
  return renderBanner(
    { tone: 'plain', title: draft.name, lines: ['Opened here, and not sent yet.'] },
    renderLinkButton(getDraftPath(draft), { label: 'Carry on', subject: draft.name }),
  );
}

function renderKinds(): Html {
  // The Requests page takes the place of a requests file.
  const kinds = FILE_KINDS.filter((kind) => kind !== requestsFile);
  const rows = kinds
    .map(getKindChoice)
    .map(({ value, label, hint }) => [
      html`<strong>${label}</strong>`,
      hint,
      html`<a href="/files/templates/${value}" download
        >Blank file<span class="visually-hidden">: ${label}</span></a
      >`,
    ]);
  return renderCard(
    {
      title: 'What you can send',
      description:
        'Export it from your program as CSV or text, or fill in a blank file. Send the staff list first.',
    },
    renderTable(['Kind', 'Holds', { header: 'Blank file', kind: 'action' }], rows),
  );
}

export function renderFilesPage({ inboxDirectory, unresolvedFiles, drafts }: FilesView): Page {
  return {
    title: 'Files',
    section: 'files',
    content: [
      unresolvedFiles.map(renderUnresolvedFile),
      drafts.map(renderDraft),
      renderDropZone(),
      renderKinds(),
      html`<p class="hint">
        Office also sends files that your program saves in ${inboxDirectory}, if each name starts
        like its blank file’s, such as roster-march.csv.
      </p>`,
    ],
  };
}
