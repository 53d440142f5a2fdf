import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';

import { nativeDocuments } from '../../src/services/native/documents';

const NAMED_FILE_URI = 'file:///cache/Print/Pay-slip.pdf';

const { contentsByUri } = jest.requireMock('expo-file-system');

jest.mock('expo-print', () =>
  jest
    .requireActual('../support/nativeMocks')
    .createPrintMock(jest.requireMock('expo-file-system')),
);
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('../support/nativeMocks').createFileSystemMock(),
);

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
});

describe('nativeDocuments', () => {
  it('prints on A4', async () => {
    await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  it('renames the printed file to fileName', async () => {
    const fileUri = await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');

    expect(fileUri).toBe(NAMED_FILE_URI);
    expect([...contentsByUri.keys()]).toEqual([NAMED_FILE_URI]);
  });

  it('overwrites an earlier file with the same fileName', async () => {
    await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');

    await nativeDocuments.createPdf('<p>Amended</p>', 'Pay-slip.pdf');

    expect(contentsByUri.get(NAMED_FILE_URI)).toBe('<p>Amended</p>');
  });

  it('deletes renamed and not yet renamed PDFs, and no other file', async () => {
    await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');
    await printToFileAsync({ html: '<p>Slip</p>' });
    contentsByUri.set('file:///cache/font.ttf', '');

    nativeDocuments.deleteAllFiles();

    expect([...contentsByUri.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('does not throw on delete before the first print', () => {
    expect(() => nativeDocuments.deleteAllFiles()).not.toThrow();
  });

  it('attaches the file to the mail draft', async () => {
    const message = { recipients: ['priya@example.com'], subject: 'Pay slip', body: 'Attached.' };

    await nativeDocuments.composeMail({ ...message, attachmentUri: NAMED_FILE_URI });

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      ...message,
      attachments: [NAMED_FILE_URI],
    });
  });
});
