import { tzOffset } from '@date-fns/tz';
import { type DateRange, getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { createTimeFormatters, type TimeFormatters } from '../formatting/times';
import { useProfile } from '../hooks/session/useProfile';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface DisplayZone {
  timezone: string;
  /** Names the zone of displayed times when they differ from the phone's or the business's. */
  timezoneNotice: string | null;
}

export interface BusinessTime extends DisplayZone, TimeFormatters {
  today: string;
  currentWeek: DateRange;
}

function selectDisplayZone(businessZone: string, phoneZone: string, now: Date): DisplayZone {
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

const BusinessTimeContext = createContext<BusinessTime | null>(null);

export function BusinessTimeProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const { business } = useProfile();
  const now = useCurrentTime();
  const { timezone, timezoneNotice } = selectDisplayZone(
    business.timezone,
    device.getTimezone(),
    now,
  );
  const today = toBusinessDate(now, timezone);
  const uses24HourClock = device.uses24HourClock();

  const businessTime = useMemo(
    () => ({
      timezone,
      timezoneNotice,
      today,
      currentWeek: getWeekRange(today, business.weekStartsOn),
      ...createTimeFormatters({ timezone, today, uses24HourClock }),
    }),
    [timezone, timezoneNotice, today, uses24HourClock, business.weekStartsOn],
  );
  return <BusinessTimeContext value={businessTime}>{children}</BusinessTimeContext>;
}

/** Dates and times in the business's zone. The value changes at its midnight. */
export function useBusinessTime(): BusinessTime {
  return useRequiredContext(BusinessTimeContext, 'BusinessTimeProvider');
}
