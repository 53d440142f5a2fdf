import { useObservableValue } from '@shiftlark/frontend/src/hooks/useObservableValue';
import type { ReactNode } from 'react';

import type { FakeDocuments, OpenedSheet } from '../fakes/FakeDocuments';
import { PanelSection } from './PanelSection';
import { SwitchSection } from './SwitchSection';

function describeSheet(sheet: OpenedSheet): string {
  if (sheet.kind === 'share') return 'Share sheet';
  return `Mail composer\nTo: ${sheet.recipients.join(', ')}\nSubject: ${sheet.subject}`;
}

/** The browser's print preview paginates the HTML as the phone would. */
function openPrintPreview(html = ''): void {
  const previewWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  previewWindow?.addEventListener('load', () => previewWindow.print());
}

/** Displays the fake mail composer and share sheet. */
export function MailSection({ documents }: { documents: FakeDocuments }): ReactNode {
  const sheet = useObservableValue(documents.openedSheet);
  return (
    <>
      <SwitchSection
        title="Mail account"
        observable={documents.hasMailAccount}
        valuesByLabel={{ 'Set up': true, 'Not set up': false }}
      />
      {sheet && (
        <PanelSection
          title={describeSheet(sheet)}
          actions={[
            {
              label: `Open ${sheet.attachmentUri.split('/').at(-1)}`,
              run: () => openPrintPreview(documents.htmlByFileUri.get(sheet.attachmentUri)),
            },
          ]}
        />
      )}
    </>
  );
}
