import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Roster } from '@shiftlark/domain/roster/rosterDays';
import type { ChangedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/forms/ActionButton';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { DayCard } from '../../../components/lists/DayCard';
import { ListScreen } from '../../../components/lists/ListScreen';
import { ShiftRow } from '../../../components/shifts/ShiftRow';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { describeShiftClash, getChangeLabel } from '../../../formatting/roster';
import { useOpenRoster } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import { useRosterWindow } from '../../../hooks/useRoster';
import {
  useAcknowledgeChanges,
  useChangedLeave,
  useChangedShifts,
} from '../../../hooks/useRosterChanges';
import { LeaveRow } from '../LeaveRow';
import { ChangedLeaveFields, ChangedShiftFields } from './ChangedFields';

function ChangedShift({ shift, roster }: { shift: Shift; roster?: Roster }): ReactNode {
  const profile = useProfile();
  const { timezone } = useBusinessTime();
  const clash = roster && describeShiftClash(shift, roster, profile, timezone);
  const previous = getChangeLabel(shift) === 'Changed' && shift.unacknowledgedChange?.previous;
  return (
    <>
      <ShiftRow shift={shift} clash={clash} />
      {previous && (
        <View style={styles.fields}>
          <ChangedShiftFields before={previous} after={shift} />
        </View>
      )}
    </>
  );
}

function ChangedLeave({ block }: { block: ChangedLeaveBlock }): ReactNode {
  const previous = !block.isCancelled && block.unacknowledgedChange.previous;
  return (
    <>
      <LeaveRow block={block} />
      {previous && (
        <View style={styles.fields}>
          <ChangedLeaveFields before={previous} after={block} />
        </View>
      )}
    </>
  );
}

export function RosterChangesScreen(): ReactNode {
  const { timezone, timezoneNotice } = useBusinessTime();
  const { data: roster } = useRosterWindow();
  const shiftQuery = useChangedShifts();
  const leaveQuery = useChangedLeave();
  const query = leaveQuery.isSuccess ? shiftQuery : leaveQuery;
  const items = sortBy(
    [
      ...(leaveQuery.data ?? []).map((record) => ({ record, date: record.start })),
      ...(shiftQuery.data ?? []).map((record) => ({
        record,
        date: toBusinessDate(record.start, timezone),
      })),
    ],
    ['date'],
  );
  const firstItemsOfMonths = uniqBy(items, ({ date }) => formatDate(date, 'month'));
  const acknowledgement = useAcknowledgeChanges(
    items.flatMap(({ record }) => record.unacknowledgedChange?.id ?? []),
  );
  const openRoster = useOpenRoster();

  return (
    <ListScreen
      query={query}
      items={query.data && items}
      getKey={({ record }) => record.id}
      renderItem={(item) => (
        <View style={styles.item}>
          {firstItemsOfMonths.includes(item) && (
            <SectionTitle>{formatDate(item.date, 'month')}</SectionTitle>
          )}
          <DayCard date={item.date}>
            {'kind' in item.record ? (
              <ChangedLeave block={item.record} />
            ) : (
              <ChangedShift shift={item.record} roster={roster} />
            )}
          </DayCard>
          {item === items.at(-1) && (
            <ActionButton
              label="Got it"
              isLoading={acknowledgement.isPending}
              onPress={acknowledgement.mutate}
            />
          )}
        </View>
      )}
      header={timezoneNotice !== null && <TimezoneNotice />}
      emptyState={
        <EmptyState
          icon="calendar-check-outline"
          tone="success"
          title="You’re up to date"
          message="New, changed and cancelled shifts and leave appear here."
          action={<ActionButton mode="outlined" label="Open roster" onPress={openRoster} />}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  fields: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
