import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type {
  DocumentService,
  MailDraft,
} from '@shiftlark/frontend/src/services/pay/DocumentService';

export type OpenedSheet = ({ kind: 'mail' } & MailDraft) | { kind: 'share'; attachmentUri: string };

/** Keeps the HTML of each PDF in memory, and records the last sheet that the app opened. */
export class FakeDocuments implements DocumentService {
  readonly htmlByFileUri = new Map<string, string>();
  readonly hasMailAccount = new ObservableValue(true);
  readonly openedSheet = new ObservableValue<OpenedSheet | null>(null);

  createPdf = (html: string, fileName: string): Promise<string> => {
    const fileUri = `file:///${fileName}`;
    this.htmlByFileUri.set(fileUri, html);
    return Promise.resolve(fileUri);
  };

  canComposeMail = (): Promise<boolean> => Promise.resolve(this.hasMailAccount.get());

  composeMail = (draft: MailDraft): Promise<void> => {
    this.openedSheet.set({ kind: 'mail', ...draft });
    return Promise.resolve();
  };

  sharePdf = (fileUri: string): Promise<void> => {
    this.openedSheet.set({ kind: 'share', attachmentUri: fileUri });
    return Promise.resolve();
  };

  deleteAllFiles = (): void => {
    this.htmlByFileUri.clear();
    this.openedSheet.set(null);
  };
}
