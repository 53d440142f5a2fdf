import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `text` in E.164 form, or null when it is not a valid phone number. */
export function normalizePhoneNumber(text: string, countryCode: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: countryCode,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** E.164 has no extension, so `normalizePhoneNumber` omits it. */
export function hasPhoneExtension(text: string, countryCode: CountryCode): boolean {
  return parsePhoneNumberFromString(text, countryCode)?.ext !== undefined;
}

/** Formats an E.164 number as people in `countryCode` write it. */
export function formatPhoneNumber(e164Number: string, countryCode: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.format(phoneNumber.country === countryCode ? 'NATIONAL' : 'INTERNATIONAL');
}
