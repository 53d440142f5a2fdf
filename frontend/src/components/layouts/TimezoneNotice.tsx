import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { Caption } from './Caption';

export function TimezoneNotice(): ReactNode {
  const { timezoneNotice } = useBusinessTime();
  return timezoneNotice === null ? null : <Caption isCentered>{timezoneNotice}</Caption>;
}
