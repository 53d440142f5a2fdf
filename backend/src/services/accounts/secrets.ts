import { hash, randomBytes, randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which people confuse when they copy a printed code.
const ACTIVATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const ACTIVATION_CODE_GROUP_COUNT = 3;
const ACTIVATION_CODE_GROUP_LENGTH = 4;

/** For random secrets only. Passwords need Argon2. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

export function generateConnectorKey(): string {
  return `slk_${randomBytes(32).toString('base64url')}`;
}

function generateActivationCodeGroup(): string {
  return Array.from({ length: ACTIVATION_CODE_GROUP_LENGTH }, () =>
    ACTIVATION_CODE_ALPHABET.charAt(randomInt(ACTIVATION_CODE_ALPHABET.length)),
  ).join('');
}

export function generateActivationCode(): string {
  return Array.from({ length: ACTIVATION_CODE_GROUP_COUNT }, generateActivationCodeGroup).join('-');
}

/** Ignores case, spaces and dashes. */
export function hashActivationCode(activationCode: string): string {
  return hashSecret(activationCode.toUpperCase().replaceAll(/[^A-Z0-9]/g, ''));
}
