/** A problem with the developer's machine. `message` names the cause and the line that fixes it. */
export class SetupError extends Error {}

/** Prints a SetupError without a stack trace and exits. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
