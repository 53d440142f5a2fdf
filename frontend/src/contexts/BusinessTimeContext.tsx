import { type DateRange, getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { createTimeFormatters, type TimeFormatters } from '../formatting/times';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useProfile } from '../hooks/useProfile';
import { type DisplayZone, selectDisplayZone } from '../services/displayZone';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export interface BusinessTime extends DisplayZone, TimeFormatters {
  today: string;
  currentWeek: DateRange;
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
