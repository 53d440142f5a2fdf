import type { NotificationType } from '@shiftlark/domain/schemas/notification';

import type { IconName } from './icons';

/** Each type's labels, for Settings and for its Android notification channel. */
export const NOTIFICATION_TYPE_APPEARANCES: Record<
  NotificationType,
  { name: string; description: string; icon: IconName }
> = {
  roster_change: {
    name: 'Roster changes',
    description: 'When your shifts change',
    icon: 'calendar-text-outline',
  },
  available_shift: {
    name: 'Available shifts',
    description: 'Extra shifts you can request',
    icon: 'calendar-plus',
  },
  payroll_complete: {
    name: 'Pay slips',
    description: 'When a pay slip is ready',
    icon: 'wallet-outline',
  },
  message: { name: 'Messages', description: 'New messages and replies', icon: 'message-outline' },
  request_update: {
    name: 'Request updates',
    description: 'Requests and their answers',
    icon: 'clipboard-check-outline',
  },
};
