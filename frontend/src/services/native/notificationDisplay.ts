import { NOTIFICATION_TYPES, notificationSchema } from '@shiftlark/domain/schemas/notification';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_TYPE_APPEARANCES } from '../../constants/notificationTypes';
import type {
  NotificationContent,
  NotificationDisplay,
  NotificationPermission,
  NotificationTap,
  ScheduledNotification,
} from '../notifications/NotificationDisplay';
import { openSystemSettings } from './device';

const tapSchema = notificationSchema.pick({ employeeId: true, target: true });

const REMINDER_CHANNEL_ID = 'reminder';
const ANDROID_14_API_LEVEL = 34;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android 13 reports 'denied' before the first request, so `canAskAgain` identifies 'undetermined'. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Creating an Android channel again keeps the user's changes to it. */
async function createChannel(
  channelId: string,
  { name, description }: { name: string; description: string },
): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channel = { name, description, importance: Notifications.AndroidImportance.HIGH };
  // Expo Go can reject this call. The library replaces a missing channel with its fallback channel.
  await Notifications.setNotificationChannelAsync(channelId, channel).catch(() => undefined);
}

async function createChannels(): Promise<void> {
  for (const type of NOTIFICATION_TYPES)
    await createChannel(type, NOTIFICATION_TYPE_APPEARANCES[type]);
}

function toContentInput({
  title,
  body,
  employeeId,
  target,
}: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { employeeId, target } };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await createChannel(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    description: 'Shifts, breaks and clocking off',
  });
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: toContentInput(notification),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(notification.dueAt),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would get this tap again.
    Notifications.clearLastNotificationResponse();
    const tap = tapSchema.safeParse(response.notification.request.content.data);
    if (tap.success) listener(tap.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationDisplay(): NotificationDisplay {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android shows no prompt for an app that has no channel.
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    showNotification: async (notification) => {
      // Android 12 and earlier grant the permission without a request.
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toContentInput(notification),
        // A trigger with only a channel fires at once on both platforms.
        trigger: { channelId: notification.type },
      });
    },
    scheduleNotification,
    needsExactAlarmAccess: () =>
      Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    openExactAlarmSettings: () =>
      openSystemSettings('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAllScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    onTap: subscribeToTaps,
  };
}
