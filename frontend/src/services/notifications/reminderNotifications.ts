import type { Reminder } from '@shiftlark/domain/reminders';

import { joinParts } from '../../formatting/joinParts';
import type { TimeFormatters } from '../../formatting/times';
import type { ScheduledNotification } from './NotificationDisplay';

type ReminderContent = Pick<ScheduledNotification, 'id' | 'title' | 'body' | 'target'>;

/** The text has absolute times, never "in an hour", because delivery can be late. */
export function buildReminderContent(
  reminder: Reminder,
  { formatTime, formatTimeRange }: TimeFormatters,
): ReminderContent {
  const idPrefix = `${reminder.kind}/${reminder.dueAt}`;
  switch (reminder.kind) {
    case 'shift_start': {
      const { id, start, end, role, location } = reminder.shift;
      return {
        id: `${idPrefix}/${id}`,
        title: 'Your shift starts soon',
        body: joinParts(formatTimeRange(start, end), role, location),
        target: { kind: 'shift', shiftId: id },
      };
    }
    case 'clock_off':
      return {
        id: idPrefix,
        title: 'You’re still clocked on',
        body: `Your shift ended at ${formatTime(reminder.shift.end)}. Clock off when you finish.`,
        target: { kind: 'home' },
      };
    case 'long_break':
      return {
        id: idPrefix,
        title: 'Still on your break?',
        body: `It started at ${formatTime(reminder.breakStart)}. End it when you’re back at work.`,
        target: { kind: 'home' },
      };
  }
}
