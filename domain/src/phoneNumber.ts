import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `text` in E.164 form, or null when it is not a valid phone number. */
export function normalizePhoneNumber(text: string, countryCode: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: countryCode,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
