import type { ReviewItem } from '@shiftlark/domain/schemas/review';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Icon } from '../../components/layouts/Icon';
import { StatusChip } from '../../components/layouts/StatusChip';
import { ListScreen } from '../../components/lists/ListScreen';
import { PersonRow } from '../../components/lists/PersonRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { REVIEW_REASON_APPEARANCES } from '../../constants/appearances';
import { spacing, useAppTheme } from '../../constants/theme';
import { formatDate } from '../../formatting/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReviewItems } from '../../hooks/useReviewItems';

function ReviewItemCard({ item }: { item: ReviewItem }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const { date, employeeId, reasons } = item;
  return (
    <RowGroup>
      <PersonRow
        person={item}
        subtitle={
          <>
            <Caption>{formatDate(date, 'long')}</Caption>
            <View style={styles.reasons}>
              {reasons.map((reason) => {
                const { label, tone } = REVIEW_REASON_APPEARANCES[reason];
                return <StatusChip key={reason} label={label} tone={tone} />;
              })}
            </View>
          </>
        }
        accessory={<Icon name="chevron-right" color={colors.onSurfaceVariant} />}
        onPress={() => navigation.navigate('TimesheetDetail', { date, employeeId })}
      />
    </RowGroup>
  );
}

export function ReviewListScreen(): ReactNode {
  const query = useReviewItems();
  return (
    <ListScreen
      query={query}
      items={query.data}
      getKey={({ employeeId, date }) => `${employeeId}/${date}`}
      renderItem={(item) => <ReviewItemCard item={item} />}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing to review"
          message="Corrections, missed clock offs and unusual times appear here before they go to payroll."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
