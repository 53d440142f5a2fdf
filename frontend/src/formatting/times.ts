import { addCalendarDays, toBusinessDate, toWallClock } from '@shiftlark/domain/businessDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './dates';

export interface TimeFormatters {
  /** "9:00 am", or "09:00" on a phone that is set to 24 hours. */
  formatTime: (instant: string) => string;
  /** The same for an `HH:mm` wall-clock time. */
  formatTimeOfDay: (time: string) => string;
  /** "2:00 am", or "2:00 am Sat" when `instant` is not on `referenceDate`. */
  formatTimeWithWeekday: (instant: string, referenceDate: string) => string;
  /** "9a" or "9:30p" for a narrow column, or "09:00" on a phone that is set to 24 hours. */
  formatShortTime: (instant: string) => string;
  /** "9:00 am – 5:00 pm", with the end's weekday when it is on a later date. */
  formatTimeRange: (start: string, end: string) => string;
  /** "Today, 4:12 pm", "Yesterday, 4:12 pm" or "Mon 8 Mar, 4:12 pm". */
  formatDateTime: (instant: string) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Mon 8 Mar". */
  formatRelativeDate: (date: string) => string;
}

interface TimeFormatOptions {
  timezone: string;
  today: string;
  uses24HourClock: boolean;
}

export function createTimeFormatters({
  timezone,
  today,
  uses24HourClock,
}: TimeFormatOptions): TimeFormatters {
  // The no-break space keeps "pm" on the line of its time.
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00A0aaa';
  const relativeDateNames = {
    [addCalendarDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addCalendarDays(today, 1)]: 'Tomorrow',
  };

  function formatTime(instant: string): string {
    return formatTimeOfDay(toWallClock(instant, timezone).time);
  }

  function formatTimeOfDay(time: string): string {
    return format(parseISO(`2000-01-01T${time}`), timePattern);
  }

  function formatTimeWithWeekday(instant: string, referenceDate: string): string {
    const date = toBusinessDate(instant, timezone);
    return formatTime(instant) + (date === referenceDate ? '' : ` ${formatDate(date, 'weekday')}`);
  }

  function formatShortTime(instant: string): string {
    const { time } = toWallClock(instant, timezone);
    if (uses24HourClock) return time;
    return format(parseISO(`2000-01-01T${time}`), time.endsWith(':00') ? 'haaaaa' : 'h:mmaaaaa');
  }

  function formatTimeRange(start: string, end: string): string {
    const endDate = toBusinessDate(end, timezone);
    const range = `${formatTime(start)} – ${formatTime(end)}`;
    return endDate === toBusinessDate(start, timezone)
      ? range
      : `${range}\u00A0${formatDate(endDate, 'weekday')}`;
  }

  function formatRelativeDate(date: string): string {
    return relativeDateNames[date] ?? formatDate(date, 'short');
  }

  function formatDateTime(instant: string): string {
    return `${formatRelativeDate(toBusinessDate(instant, timezone))}, ${formatTime(instant)}`;
  }

  return {
    formatTime,
    formatTimeOfDay,
    formatTimeWithWeekday,
    formatShortTime,
    formatTimeRange,
    formatDateTime,
    formatRelativeDate,
  };
}
