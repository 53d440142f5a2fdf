import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Formats an E.164 number as people in `countryCode` write it. */
export function formatPhoneNumber(e164Number: string, countryCode: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.format(phoneNumber.country === countryCode ? 'NATIONAL' : 'INTERNATIONAL');
}
