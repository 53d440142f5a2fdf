import { formatFullName, type PersonName } from '@shiftlark/domain/personName';
import { normalizeSearchText } from '@shiftlark/domain/staffSearch';

const LAST_NAME_FIRST_PATTERN = /^(?<lastName>[^,]+),(?<firstName>.+)$/;
/** The last name is the last word, with any particles before it, as in van der Berg. */
const FIRST_NAME_FIRST_PATTERN =
  /^(?<firstName>.+?) (?<lastName>((al|bin|da|de|del|den|der|di|dos|du|la|le|van|von) ){0,3}\S+)$/i;

/** Reads `Nair, Priya` and `Priya Nair`. A single word is a first name. */
export function splitFullName(fullName: string): PersonName {
  const match = LAST_NAME_FIRST_PATTERN.exec(fullName) ?? FIRST_NAME_FIRST_PATTERN.exec(fullName);
  const { firstName = fullName, lastName = '' } = match?.groups ?? {};
  return { firstName: firstName.trim(), lastName: lastName.trim() };
}

/** Ignores letter case, accents, apostrophes, other punctuation and `Last, First` order. */
export function normalizeName(fullName: string): string {
  return normalizeSearchText(formatFullName(splitFullName(fullName)))
    .replaceAll(/[\s\p{P}]+/gu, ' ')
    .trim();
}
