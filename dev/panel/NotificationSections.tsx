import { idSchema } from '@shiftlark/domain/schemas/common';
import type { NotificationTarget, NotificationType } from '@shiftlark/domain/schemas/notification';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { DevEnvironment } from '../DevEnvironment';
import { type DesktopSystem, getDesktopSystem, getToday } from './desktopSystem';
import { PanelSection } from './PanelSection';
import { ReminderSection } from './ReminderSection';
import { SwitchSection } from './SwitchSection';

interface FakeNotification {
  type: NotificationType;
  title: string;
  getTarget: (system: DesktopSystem) => NotificationTarget | Promise<NotificationTarget>;
}

const FAKE_NOTIFICATIONS: FakeNotification[] = [
  {
    type: 'roster_change',
    title: 'Roster change',
    getTarget: (system) => ({ kind: 'roster', date: getToday(system) }),
  },
  {
    type: 'available_shift',
    title: 'Available shift',
    getTarget: () => ({ kind: 'available_shifts' }),
  },
  {
    type: 'payroll_complete',
    title: 'Payroll complete',
    getTarget: async ({ session }) => {
      const { items } = await session.api.getPage('/payslips', z.object({ id: idSchema }));
      return { kind: 'pay_slip', paySlipId: items[0]?.id ?? session.services.createId() };
    },
  },
  {
    type: 'message',
    title: 'Message',
    getTarget: ({ profile }) => ({ kind: 'message_thread', threadEmployeeId: profile.id }),
  },
];

export function NotificationSections({ environment }: { environment: DevEnvironment }): ReactNode {
  const { services, fakePushService, fakeNotificationDisplay } = environment;

  async function emitNotification({ type, title, getTarget }: FakeNotification): Promise<void> {
    const system = getDesktopSystem(services);
    await fakePushService.emitNotification({
      id: services.createId(),
      employeeId: system.profile.id,
      type,
      refId: services.createId(),
      target: await getTarget(system),
      title,
      body: 'Sent from the dev panel',
      sentAt: new Date().toISOString(),
    });
  }

  const actions = FAKE_NOTIFICATIONS.map((notification) => ({
    label: notification.title,
    run: () => emitNotification(notification),
  }));
  return (
    <>
      <PanelSection title="Emit a fake notification" actions={actions} />
      <SwitchSection
        title="Push registration, at the next sign-in"
        observable={fakePushService.canRegister}
        valuesByLabel={{ Succeeds: true, Fails: false }}
      />
      {fakeNotificationDisplay && (
        <SwitchSection
          title="Notification permission"
          observable={fakeNotificationDisplay.permission}
          valuesByLabel={{ Granted: 'granted', Denied: 'denied' }}
        />
      )}
      {fakeNotificationDisplay && <ReminderSection display={fakeNotificationDisplay} />}
    </>
  );
}
