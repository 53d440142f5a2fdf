import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeDocuments } from '../../src/services/native/documents';

const PRINTED_FILE_URI = 'file:///cache/Print/0b1f6c1e.pdf';
const NAMED_FILE_URI = 'file:///cache/Print/Pay-slip.pdf';

const mockContentsByUri = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Path {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }

  class File extends Path {
    async move(target, { overwrite = false } = {}) {
      if (mockContentsByUri.has(target.uri) && !overwrite) throw new Error(`${target.uri} exists`);
      mockContentsByUri.set(target.uri, mockContentsByUri.get(this.uri));
      mockContentsByUri.delete(this.uri);
    }
  }

  class Directory extends Path {
    get fileUris() {
      return [...mockContentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }

    get exists() {
      return this.fileUris.length > 0;
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.fileUris) mockContentsByUri.delete(uri);
    }
  }

  return { File, Directory, Paths: { cache: new Directory('file:///cache') } };
});

beforeEach(() => {
  jest.resetAllMocks();
  mockContentsByUri.clear();
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockContentsByUri.set(PRINTED_FILE_URI, html);
    return { uri: PRINTED_FILE_URI };
  });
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
    expect([...mockContentsByUri.keys()]).toEqual([NAMED_FILE_URI]);
  });

  it('overwrites an earlier file with the same fileName', async () => {
    await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');

    await nativeDocuments.createPdf('<p>Amended</p>', 'Pay-slip.pdf');

    expect(mockContentsByUri.get(NAMED_FILE_URI)).toBe('<p>Amended</p>');
  });

  it('deletes renamed and not yet renamed PDFs, and no other file', async () => {
    await nativeDocuments.createPdf('<p>Slip</p>', 'Pay-slip.pdf');
    mockContentsByUri.set(PRINTED_FILE_URI, '').set('file:///cache/font.ttf', '');

    nativeDocuments.deleteAllFiles();

    expect([...mockContentsByUri.keys()]).toEqual(['file:///cache/font.ttf']);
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

  it('shares the file with the PDF type of each platform', async () => {
    await nativeDocuments.sharePdf(NAMED_FILE_URI);

    expect(shareAsync).toHaveBeenCalledWith(NAMED_FILE_URI, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});
