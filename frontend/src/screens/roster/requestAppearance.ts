import type { RosterRequest } from '@shiftlark/domain/schemas/request';

import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const REQUEST_APPEARANCES: Record<
  RosterRequest['status'],
  { icon: IconName; tone: Tone; title: string }
> = {
  pending: { icon: 'timer-sand', tone: 'warning', title: 'Pending' },
  approved: { icon: 'calendar-check-outline', tone: 'success', title: 'Approved' },
  declined: { icon: 'close-circle-outline', tone: 'neutral', title: 'Declined' },
  withdrawn: { icon: 'close-circle-outline', tone: 'neutral', title: 'Withdrawn' },
};
