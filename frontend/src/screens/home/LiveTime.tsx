import { calculateMinutesBetween } from '@shiftlark/domain/duration';
import { findFinalShift } from '@shiftlark/domain/hours/shiftMatching';
import {
  calculateRunningMinutes,
  type ClockedWorkPeriod,
} from '@shiftlark/domain/hours/workPeriod';
import { listRosteredIntervals } from '@shiftlark/domain/roster/rosterDays';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { formatDuration } from '../../formatting/durations';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRosterWindow } from '../../hooks/useRoster';

const NARROW_SCREEN_WIDTH = 360;

function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_SCREEN_WIDTH;
  // Reserves the second line that large text needs in some states, so that the buttons do not move.
  const captionLineCount = useIsLargeText() ? 2 : 1;
  const minHeight = captionLineCount * useAppTheme().fonts.bodySmall.lineHeight * fontScale;
  return (
    <>
      <Text variant={isNarrow ? 'displaySmall' : 'displayMedium'} maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <Caption isCentered style={{ minHeight }}>
        {caption}
      </Caption>
    </>
  );
}

/** The time of day while off, the time worked while on shift, and the break's length during one. */
export function LiveTime({
  openWorkPeriod,
}: {
  openWorkPeriod: ClockedWorkPeriod | undefined;
}): ReactNode {
  const now = useCurrentTime();
  const { today, timezone, formatTime, formatTimeWithWeekday } = useBusinessTime();
  const { data: roster } = useRosterWindow();
  const rosteredIntervals = useMemo(
    () => (roster ? listRosteredIntervals(roster, timezone) : []),
    [roster, timezone],
  );
  if (!openWorkPeriod)
    return <Figure value={formatTime(now.toISOString())} caption={formatDate(today, 'long')} />;

  const workedDuration = formatDuration(calculateRunningMinutes(openWorkPeriod, now));
  const lastEvent = openWorkPeriod.events.at(-1);
  if (lastEvent?.kind === 'break_on') {
    const breakMinutes = Math.max(0, calculateMinutesBetween(lastEvent.at, now.toISOString()));
    return (
      <Figure
        value={formatDuration(breakMinutes)}
        caption={`since ${formatTime(lastEvent.at)} · ${workedDuration} worked`}
      />
    );
  }

  const finalInterval = findFinalShift(openWorkPeriod, rosteredIntervals, now);
  const rosteredEnd = finalInterval ? ` · rostered to ${formatTime(finalInterval.end)}` : '';
  return (
    <Figure
      value={workedDuration}
      caption={`since ${formatTimeWithWeekday(openWorkPeriod.start, today)}${rosteredEnd}`}
    />
  );
}
