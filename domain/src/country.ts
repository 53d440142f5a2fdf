import { getCountryForTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/min';

const CURRENCIES_BY_COUNTRY_CODE: Partial<Record<string, string>> = countryToCurrency;

/** Returns undefined for a zone that belongs to no country, such as UTC. */
export function findTimezoneCountry(
  timezone: string,
): { countryCode: CountryCode; currency: string } | undefined {
  const { timeZone: canonicalName } = new Intl.DateTimeFormat('en', {
    timeZone: timezone,
  }).resolvedOptions();
  const countryCode = getCountryForTimezone(canonicalName)?.id ?? '';
  const currency = CURRENCIES_BY_COUNTRY_CODE[countryCode];
  return currency && isSupportedCountry(countryCode) ? { countryCode, currency } : undefined;
}

/** Returns the country's main language, such as `sv`. Hermes has no `Intl.Locale` to run this. */
export function getCountryLanguage(countryCode: string): string {
  return new Intl.Locale('und', { region: countryCode }).maximize().language;
}
