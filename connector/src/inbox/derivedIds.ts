import { hash } from 'node:crypto';

const HASH_LENGTH = 24;

/** Returns the external id of a row that has none. It ignores the letter case of `identity`. */
export function deriveExternalId(identity: unknown[]): string {
  return `derived-${hash('sha256', JSON.stringify(identity).toLowerCase()).slice(0, HASH_LENGTH)}`;
}
