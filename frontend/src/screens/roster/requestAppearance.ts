import type { RosterRequest } from '@shiftlark/domain/schemas/request';

import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const REQUEST_APPEARANCES: Record<
  RosterRequest['status'] | 'ended',
  { icon: IconName; tone: Tone; title: string }
> = {
  pending: { icon: 'timer-sand', tone: 'warning', title: 'Pending' },
  approved: { icon: 'calendar-check-outline', tone: 'success', title: 'Approved' },
  declined: { icon: 'close-circle-outline', tone: 'error', title: 'Declined' },
  ended: { icon: 'close-circle-outline', tone: 'neutral', title: 'Request ended' },
  withdrawn: { icon: 'close-circle-outline', tone: 'neutral', title: 'Withdrawn' },
};
