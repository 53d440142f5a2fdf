/** A problem with the developer's machine. `message` states the cause and the fix. */
export class SetupError extends Error {}

/** Prints a SetupError without a stack trace and exits. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
