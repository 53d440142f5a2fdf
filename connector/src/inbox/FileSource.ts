import { FileError } from '../table/Diagnostics';
import type { FileFormat } from './FileFormat';
import type { FileKind } from './FileKind';

const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** Every paste has this name, so it identifies neither a venue nor an earlier version. */
export const PASTED_FILE_NAME = 'Pasted cells.txt';

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

const ENCODING_ADVICE =
  'To read it as it is, set "encoding" in connector.json to the one that your program uses, such as utf-8, windows-1252 or utf-16le';

/** A file from the inbox, an upload or pasted text. */
export interface FileSource {
  name: string;
  kind: FileKind;
  bytes: Uint8Array;
  /** Overrides the configured encoding, as pasted text needs. */
  encoding?: string;
}

export function getSplitAdvice(format: FileFormat | undefined): string {
  if (!format?.splitUnit) return 'Split it into smaller files';
  return `Split it into smaller files, keeping all the rows of each ${format.splitUnit} together`;
}

export function checkFileMetadata(name: string, size: number, format?: FileFormat): void {
  if (WORKBOOK_NAME_PATTERN.test(name)) {
    throw new FileError('This is a workbook. Open it, choose Save As, and save it as "CSV UTF-8"');
  }
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new FileError(`The file is over ${MAX_FILE_SIZE_MB} MB. ${getSplitAdvice(format)}`);
  }
}

export function decodeSource(source: FileSource, configuredEncoding: string): string {
  const { name, kind, bytes, encoding = kind.encoding } = source;
  checkFileMetadata(name, bytes.length, kind);
  const decoder = new TextDecoder(encoding ?? configuredEncoding, { fatal: true });
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses the ’ of O’Brien.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    const saveAdvice = decoder.encoding === 'utf-8' ? '. Save it as "CSV UTF-8"' : '';
    throw new FileError(
      `The file is not ${decoder.encoding} text${saveAdvice}`,
      encoding ? undefined : ENCODING_ADVICE,
    );
  }
}
