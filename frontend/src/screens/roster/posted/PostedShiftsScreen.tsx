import type { ReactNode } from 'react';

import { CreateButton } from '../../../components/forms/CreateButton';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { ListScreen } from '../../../components/lists/ListScreen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { usePostedShifts } from '../../../hooks/usePostedShifts';
import type { StackScreenProps } from '../../../navigation/routes';
import { PostedShiftCard } from './PostedShiftCard';

export function PostedShiftsScreen({ navigation }: StackScreenProps<'PostedShifts'>): ReactNode {
  const query = usePostedShifts();
  const { timezoneNotice } = useBusinessTime();
  return (
    <ListScreen
      query={query}
      items={query.data}
      getKey={(shift) => shift.id}
      renderItem={(shift) => <PostedShiftCard shift={shift} />}
      header={timezoneNotice !== null && <TimezoneNotice />}
      emptyState={
        <EmptyState
          icon="calendar-plus"
          title="No posted shifts"
          message="Post a shift that needs filling. Your team is notified, and their requests appear here."
        />
      }
      createButton={
        <CreateButton
          icon="plus"
          label="Post a shift"
          onPress={() => navigation.navigate('PostShift')}
        />
      }
    />
  );
}
