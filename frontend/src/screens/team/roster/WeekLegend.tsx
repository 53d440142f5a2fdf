import type { ReactNode } from 'react';

import { IconLabel } from '../../../components/layouts/IconLabel';
import { Row } from '../../../components/layouts/Row';
import { useIsLargeText } from '../../../components/layouts/useIsLargeText';
import { LEAVE_APPEARANCES } from '../../../constants/appearances';
import { spacing } from '../../../constants/theme';
import { ABSENCE_APPEARANCE } from './rosterLabels';

/** Explains the icons of `DayCell`, which large text and screen readers replace with words. */
export function WeekLegend(): ReactNode {
  return (
    !useIsLargeText() && (
      <Row aria-hidden gap={spacing.md} style={{ justifyContent: 'center' }}>
        <IconLabel {...LEAVE_APPEARANCES.leave} label="Leave" />
        <IconLabel {...LEAVE_APPEARANCES.unavailable} label="Unavailable" />
        <IconLabel {...ABSENCE_APPEARANCE} />
      </Row>
    )
  );
}
