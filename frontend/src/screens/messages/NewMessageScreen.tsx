import type { ReactNode } from 'react';

import { StaffList } from '../../components/lists/StaffList';
import type { StackScreenProps } from '../../navigation/routes';

export function NewMessageScreen({ navigation }: StackScreenProps<'NewMessage'>): ReactNode {
  return (
    <StaffList
      onSelectEmployee={({ id }) => navigation.replace('MessageThread', { threadEmployeeId: id })}
    />
  );
}
