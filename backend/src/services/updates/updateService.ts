import { addCalendarDays, getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { getRecentRange, type Updates } from '@shiftlark/domain/schemas/updates';

import type { EmployeeContext } from '../context';
import { getMessageSummary } from '../messages/messageService';
import { listPendingNotifications } from '../notifications/notificationService';
import { countDecidableRequests } from '../requests/teamRequestService';
import { selectRevisions } from './revisionQuery';

/** Covers the adjacent dates in a download, overnight shifts and the business's UTC offset. */
const PADDING_DAY_COUNT = 4;

export async function getUpdates(context: EmployeeContext): Promise<Updates> {
  const { database, business, employee, now } = context;
  const today = toBusinessDate(now, business.timezone);
  const currentWeek = getWeekRange(today, business.weekStartsOn);
  const { from, to } = getRecentRange(currentWeek);

  // Read first, so that `revisions` include the change behind each notification.
  const notifications = await listPendingNotifications(context);
  const messageSummary = await getMessageSummary(context);
  const [revisions] = await selectRevisions(database).execute({
    businessId: business.id,
    employeeId: employee.id,
    isManager: employee.role === 'manager',
    from: addCalendarDays(from, -PADDING_DAY_COUNT),
    to: addCalendarDays(to, PADDING_DAY_COUNT),
    // These values move the ranges that a phone downloads.
    salt: `${from} ${business.timezone}`,
  });
  if (!revisions) throw new Error(`Business ${business.id} does not exist`);

  return {
    notifications: notifications.items,
    unreadMessageCount: messageSummary.unreadCount,
    requestCount: await countDecidableRequests(context),
    role: employee.role,
    managedLocations: employee.managedLocations,
    revisions: {
      ...revisions,
      // A large team's offline range starts today.
      teamRoster: `${today} ${revisions.teamRoster}`,
      messages: `${employee.role} ${messageSummary.revision} ${messageSummary.unreadCount}`,
    },
  };
}
