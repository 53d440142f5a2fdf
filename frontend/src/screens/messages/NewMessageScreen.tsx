import type { ReactNode } from 'react';

import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { StaffList } from '../../components/lists/StaffList';
import type { StackScreenProps } from '../../navigation/routes';

export function NewMessageScreen({ navigation }: StackScreenProps<'NewMessage'>): ReactNode {
  return (
    <StaffList
      header={
        <RowGroup>
          <DetailRow
            icon="bullhorn-outline"
            title="Message a group"
            onPress={() => navigation.replace('ChooseRecipients')}
          />
        </RowGroup>
      }
      onSelectEmployee={({ id }) => navigation.replace('MessageThread', { threadEmployeeId: id })}
    />
  );
}
