import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../pay/DocumentService';
import { PAGE_MARGIN_POINTS } from '../pay/paySlipStyles';

const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  // iOS takes its margins from here, and Android from the document's @page rule.
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
};

/** expo-print writes here, so this also holds a file that an app kill left with its UUID name. */
function getPrintDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

export const nativeDocuments: DocumentService = {
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_OPTIONS });
    const namedFile = new File(getPrintDirectory(), fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  canComposeMail: () => MailComposer.isAvailableAsync(),

  async composeMail({ attachmentUri, ...message }) {
    await MailComposer.composeAsync({ ...message, attachments: [attachmentUri] });
  },

  sharePdf: (fileUri) => shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  deleteAllFiles() {
    const printDirectory = getPrintDirectory();
    if (printDirectory.exists) printDirectory.delete();
  },
};
