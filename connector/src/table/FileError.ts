/** An error in a file, or a note about it. Without `rowNumber`, it is about the whole file. */
export interface Diagnostic {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber?: number;
  /** `header` and `text` are as the file spells them. */
  cell?: { header: string; text: string };
  /** Has no final full stop. With `cell`, it continues a sentence whose subject is the value. */
  message: string;
}

/** Rejects a whole file. */
export class FileError extends Error {
  readonly diagnostics: Diagnostic[];

  constructor(reason: string | Diagnostic[]) {
    super('The file is invalid');
    this.diagnostics = typeof reason === 'string' ? [{ message: reason }] : reason;
  }
}
