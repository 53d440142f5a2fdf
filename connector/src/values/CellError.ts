/** A cell cannot be read. `message` continues a sentence whose subject is the cell's value. */
export class CellError extends Error {
  constructor(
    message: string,
    /** See `Diagnostic.settingAdvice`. */
    readonly settingAdvice?: string,
  ) {
    super(message);
  }
}
