import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { listReminders } from '@shiftlark/domain/reminders';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import { shiftSchema } from '@shiftlark/domain/schemas/shift';
import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array/difference';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createTimeFormatters } from '../../formatting/times';
import type { ApiClient } from '../api/ApiClient';
import type { ClockQueue } from '../clock/ClockQueue';
import { selectDisplayZone } from '../displayZone';
import type { Services } from '../Services';
import type { SessionStorage, ShiftDownload } from '../session/SessionStorage';
import type { ScheduledNotification } from './NotificationDisplay';
import { buildReminderContent } from './reminderNotifications';

const BACKGROUND_DOWNLOAD_DAY_COUNT = 42;

interface ReminderSources {
  shiftDownload: ShiftDownload;
  /** This phone's events, merged with the server's latest. */
  clockEvents: ClockEvent[];
  timezone: string;
}

interface SchedulerDependencies {
  api: ApiClient;
  clockQueue: ClockQueue;
  employeeId: string;
  services: Pick<Services, 'device' | 'getCurrentTime' | 'notificationDisplay'>;
  storage: SessionStorage;
  reportError: (error: unknown) => void;
}

/** Keeps the system's scheduled notifications equal to one session's reminders. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  // Empty at launch, so that all are scheduled again: a force stop on Android clears the alarms.
  private scheduledNotifications: ScheduledNotification[] = [];
  private isStopped = false;

  constructor(private readonly dependencies: SchedulerDependencies) {}

  /** Needs no connection. Never rejects. */
  updateSchedule(sources: ReminderSources): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        if (!this.isStopped) await this.applySchedule(await this.buildNotifications(sources));
      })
      .catch(this.dependencies.reportError);
  }

  /** For the background task, which has no query cache. A failure leaves the schedule as it is. */
  async updateScheduleFromServer(businessZone: string): Promise<void> {
    const { api, clockQueue, services, storage } = this.dependencies;
    try {
      const now = services.getCurrentTime();
      const { timezone } = selectDisplayZone(businessZone, services.device.getTimezone(), now);
      const today = toBusinessDate(now, timezone);
      const [shifts, serverEvents] = await Promise.all([
        api.getAllItems('/shifts', shiftSchema, {
          from: addCalendarDays(today, -1),
          to: addCalendarDays(today, BACKGROUND_DOWNLOAD_DAY_COUNT),
        }),
        api.getAllItems('/clock-events/latest', clockEventSchema),
      ]);
      if (this.isStopped) return;
      const shiftDownload = { shifts, downloadedAtMs: now.getTime() };
      await storage.saveBackgroundShifts(shiftDownload);
      const clockEvents = mergeClockEvents(serverEvents, await clockQueue.listEvents());
      await this.updateSchedule({ shiftDownload, clockEvents, timezone });
    } catch (error) {
      this.dependencies.reportError(error);
    }
  }

  /** Android makes an alarm exact only if that is allowed when it is scheduled. Never rejects. */
  rescheduleAll(): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        if (!this.isStopped) await this.scheduleNotifications(this.scheduledNotifications);
      })
      .catch(this.dependencies.reportError);
  }

  stop(): void {
    this.isStopped = true;
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async buildNotifications(sources: ReminderSources): Promise<ScheduledNotification[]> {
    const { employeeId, services, storage } = this.dependencies;
    const { shiftDownload, clockEvents, timezone } = sources;
    // After an offline launch, the cached roster can be older than the background task's.
    const backgroundDownload = (await storage.loadBackgroundShifts()) ?? shiftDownload;
    const isBackgroundNewer = backgroundDownload.downloadedAtMs > shiftDownload.downloadedAtMs;
    const now = services.getCurrentTime();
    const reminders = listReminders({
      shifts: isBackgroundNewer ? backgroundDownload.shifts : shiftDownload.shifts,
      clockEvents,
      settings: await storage.loadReminderSettings(employeeId),
      now,
    });

    const formatters = createTimeFormatters({
      timezone,
      today: toBusinessDate(now, timezone),
      uses24HourClock: services.device.uses24HourClock(),
    });
    return reminders.map((reminder) => ({
      ...buildReminderContent(reminder, formatters),
      dueAt: reminder.dueAt,
      employeeId,
    }));
  }

  private async applySchedule(notifications: ScheduledNotification[]): Promise<void> {
    const { notificationDisplay } = this.dependencies.services;
    const obsoleteIds = difference(
      await notificationDisplay.listScheduledIds(),
      notifications.map(({ id }) => id),
    );
    const changedNotifications = differenceWith(
      notifications,
      this.scheduledNotifications,
      isEqual,
    );
    // If this call does not complete, the next call schedules every notification.
    this.scheduledNotifications = [];

    for (const id of obsoleteIds) await notificationDisplay.cancelScheduled(id);
    if ((await notificationDisplay.getPermission()) !== 'granted') return;
    await this.scheduleNotifications(changedNotifications);
    this.scheduledNotifications = notifications;
  }

  private async scheduleNotifications(notifications: ScheduledNotification[]): Promise<void> {
    const { notificationDisplay, getCurrentTime } = this.dependencies.services;
    for (const notification of notifications) {
      // A notification with a past `dueAt` was shown, or the system has delayed its delivery.
      if (notification.dueAt > getCurrentTime().toISOString())
        await notificationDisplay.scheduleNotification(notification);
    }
  }
}
