export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
  attachmentUri: string;
}

/** `composeMail` and `sharePdf` resolve when their sheet closes, whether or not it sent anything. */
export interface DocumentService {
  /** Prints `html` on A4 pages, and resolves with the URI of the file. */
  createPdf: (html: string, fileName: string) => Promise<string>;
  canComposeMail: () => Promise<boolean>;
  composeMail: (draft: MailDraft) => Promise<void>;
  sharePdf: (fileUri: string) => Promise<void>;
  /** Deletes every PDF that the app has made. Sign-out calls it. */
  deleteAllFiles: () => void;
}
