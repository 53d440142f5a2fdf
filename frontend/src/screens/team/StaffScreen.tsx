import type { ReactNode } from 'react';

import { StaffList } from '../../components/lists/StaffList';
import type { StackScreenProps } from '../../navigation/routes';

export function StaffScreen({ navigation }: StackScreenProps<'Staff'>): ReactNode {
  return (
    <StaffList
      onSelectEmployee={({ id }) => navigation.navigate('StaffMember', { employeeId: id })}
    />
  );
}
