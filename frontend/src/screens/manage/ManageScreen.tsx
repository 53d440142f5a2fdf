import type { ReactNode } from 'react';

import { Screen } from '../../components/layouts/Screen';
import { StatusChip } from '../../components/layouts/StatusChip';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useReviewItemCount } from '../../hooks/useReviewItems';
import type { StackScreenProps } from '../../navigation/routes';

export function ManageScreen({ navigation }: StackScreenProps<'Manage'>): ReactNode {
  const reviewItemCount = useReviewItemCount();
  return (
    <Screen>
      <RowGroup title="Roster">
        <DetailRow
          icon="calendar-text-outline"
          title="Team roster"
          subtitle="Who works each day and week"
          onPress={() => navigation.navigate('TeamRoster')}
        />
        <DetailRow
          icon="calendar-plus"
          title="Posted shifts"
          subtitle="Offer an extra shift to the team"
          onPress={() => navigation.navigate('PostedShifts')}
        />
      </RowGroup>
      <RowGroup title="Hours">
        <DetailRow
          icon="clipboard-check-outline"
          title="Hours to review"
          subtitle="Corrections and unusual days"
          trailing={
            reviewItemCount > 0 && (
              <StatusChip tone="warning" label={`${reviewItemCount} waiting`} />
            )
          }
          onPress={() => navigation.navigate('ReviewList')}
        />
        <DetailRow
          icon="clipboard-text-clock-outline"
          title="Team hours"
          subtitle="Worked against rostered"
          onPress={() => navigation.navigate('TeamHours')}
        />
      </RowGroup>
      <RowGroup title="People">
        <DetailRow
          icon="account-group-outline"
          title="Staff"
          subtitle="Contact details, timesheets and access"
          onPress={() => navigation.navigate('Staff')}
        />
        <DetailRow
          icon="bullhorn-outline"
          title="Group messages"
          subtitle="Write to a group, and see who has read it"
          onPress={() => navigation.navigate('GroupMessages')}
        />
      </RowGroup>
    </Screen>
  );
}
