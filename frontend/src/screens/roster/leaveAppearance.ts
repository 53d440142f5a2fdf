import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';

import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const LEAVE_APPEARANCES: Record<LeaveBlock['kind'], { icon: IconName; tone: Tone }> = {
  leave: { icon: 'beach', tone: 'leave' },
  unavailable: { icon: 'calendar-remove-outline', tone: 'neutral' },
};
