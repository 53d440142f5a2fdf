/** `header` is as the file spells it. `text` is trimmed. */
export interface TextCell {
  header: string;
  text: string;
}

/** An error in a file, or a note about it. Without `rowNumber`, it is about the whole file. */
export interface Diagnostic {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber?: number;
  cell?: TextCell;
  /** Has no final full stop. With `cell`, it continues a sentence whose subject is the value. */
  message: string;
  /** A sentence about the connector.json setting that fixes the error. Office shows its form instead. */
  settingAdvice?: string;
}

/** Rejects a whole file. */
export class FileError extends Error {
  readonly diagnostics: Diagnostic[];

  constructor(reason: string | Diagnostic[], settingAdvice?: string) {
    super('The file is invalid');
    this.diagnostics = typeof reason === 'string' ? [{ message: reason, settingAdvice }] : reason;
  }
}

interface KeyedRow {
  rowNumber: number;
  cells: Partial<Record<string, TextCell>>;
}

/** Collects a file's errors instead of throwing, so that one report lists them all. */
export class Diagnostics {
  readonly errors: Diagnostic[] = [];
  /** Diagnostics that do not reject the file. */
  readonly notes: Diagnostic[] = [];

  addError(
    { rowNumber, cells }: KeyedRow,
    key: string,
    message: string,
    settingAdvice?: string,
  ): void {
    this.errors.push({ rowNumber, cell: cells[key], message, settingAdvice });
  }

  addNote({ rowNumber, cells }: KeyedRow, key: string, message: string): void {
    this.notes.push({ rowNumber, cell: cells[key], message });
  }
}
