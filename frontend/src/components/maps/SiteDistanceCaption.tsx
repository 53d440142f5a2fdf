import { type LocatedEvent, measureSiteDistance } from '@shiftlark/domain/workSite';
import type { ReactNode } from 'react';

import { useAppTheme } from '../../constants/theme';
import { describeSiteDistance } from '../../formatting/distances';
import { Caption } from '../layouts/Caption';

/** Renders nothing for an event that has no position or no work site. */
export function SiteDistanceCaption({ event }: { event: LocatedEvent }): ReactNode {
  const { tones } = useAppTheme();
  const distance = measureSiteDistance(event);
  if (!distance) return null;

  return (
    <Caption style={distance.proximity === 'off_site' && { color: tones.warning.main }}>
      {describeSiteDistance(distance)}
    </Caption>
  );
}
