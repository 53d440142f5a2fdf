import { z } from 'zod';

import { unwrapQueryError } from './data/databaseErrors';

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n');
  }
  const cause = unwrapQueryError(error);
  if (cause instanceof AggregateError) {
    return cause.errors.map(describeFailure).join('\n');
  }
  return cause instanceof Error ? cause.message : String(cause);
}

/** Ends a command with exit code 1 and a message for the operator, without a stack trace. */
export function exitWithFailure(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}
