import { textSchema } from './common';

export function createLimitedTextSchema(maxLength: number): typeof textSchema {
  return textSchema.max(maxLength, `Use at most ${maxLength} characters`);
}
