import { tzOffset } from '@date-fns/tz';

export interface DisplayZone {
  timezone: string;
  /** Set when `timezone` differs from the phone's zone or from the business's. */
  timezoneNotice: string | null;
}

export function selectDisplayZone(businessZone: string, phoneZone: string, now: Date): DisplayZone {
  const businessOffset = tzOffset(businessZone, now);
  // The offset is NaN for a zone name that the operating system does not list.
  if (Number.isNaN(businessOffset)) {
    return { timezone: phoneZone, timezoneNotice: 'Times are in this phone’s time zone' };
  }
  const cityName = businessZone.split('/').at(-1)?.replaceAll('_', ' ');
  const isSameOffset = businessOffset === tzOffset(phoneZone, now);
  return {
    timezone: businessZone,
    timezoneNotice: isSameOffset ? null : `Times are in ${cityName} time`,
  };
}
