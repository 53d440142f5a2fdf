import { listDates } from '@shiftlark/domain/businessDate';
import { calculateLiveMinutes } from '@shiftlark/domain/hours/timesheetDays';
import { sumRosteredMinutes } from '@shiftlark/domain/roster/rosterDays';
import { sumBy } from 'es-toolkit/math/sumBy';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { SplitRow } from '../../components/layouts/SplitRow';
import { radius, spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRosterWindow } from '../../hooks/useRoster';
import { useTimesheetWeek } from '../../hooks/useTimesheets';
import { describeDaysInReview } from '../timesheets/dayStatus';

interface WeekProgressProps {
  workedMinutes: number;
  rosteredMinutes: number;
  reviewNotice: string | null;
}

function WeekProgress({
  workedMinutes,
  rosteredMinutes,
  reviewNotice,
}: WeekProgressProps): ReactNode {
  const comparison =
    rosteredMinutes > 0 ? `of ${formatDuration(rosteredMinutes)} rostered` : 'worked';

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="titleSmall">
          This week
        </Text>
        <Caption>{`${formatDuration(workedMinutes)} ${comparison}`}</Caption>
      </SplitRow>
      {rosteredMinutes > 0 && (
        <View aria-hidden>
          <ProgressBar
            animatedValue={Math.min(1, workedMinutes / rosteredMinutes)}
            style={styles.progress}
          />
        </View>
      )}
      {reviewNotice !== null && <Caption>{reviewNotice}</Caption>}
    </Card>
  );
}

export function WeekHoursCard(): ReactNode {
  const now = useCurrentTime();
  const { currentWeek, timezone } = useBusinessTime();
  const { query, getDay } = useTimesheetWeek(currentWeek);
  const { data: roster } = useRosterWindow();
  const rosteredMinutes = useMemo(
    () => (roster ? sumRosteredMinutes(roster, currentWeek, timezone) : 0),
    [roster, currentWeek, timezone],
  );
  const days = listDates(currentWeek)
    .map(getDay)
    .filter((day) => day.workPeriods.length > 0);
  if (!query.data && days.length === 0) return null;

  const workedMinutes = sumBy(days, (day) => calculateLiveMinutes(day, now));
  return (
    <WeekProgress
      workedMinutes={workedMinutes}
      rosteredMinutes={rosteredMinutes}
      reviewNotice={describeDaysInReview(days)}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  progress: { height: 8, borderRadius: radius.chip },
});
