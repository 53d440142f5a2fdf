import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import { type ReactNode, useState } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { describeStaffMember, getAccountStatus } from '../../formatting/staff';
import { useStaff } from '../../hooks/useStaff';
import { SearchField } from '../forms/SearchField';
import { EmptyState } from '../layouts/EmptyState';
import { KeyboardAvoidingScreen } from '../layouts/KeyboardAvoidingScreen';
import { StatusChip } from '../layouts/StatusChip';
import { ListScreen } from './ListScreen';
import { PersonRow } from './PersonRow';
import { RowGroup } from './RowGroup';

function StaffRow({ member, onPress }: { member: StaffMember; onPress: () => void }): ReactNode {
  const accountStatus = getAccountStatus(member, useBusinessTime().today);
  return (
    <RowGroup>
      <PersonRow
        person={member}
        subtitle={describeStaffMember(member)}
        trailing={accountStatus && <StatusChip {...accountStatus} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

interface StaffListProps {
  /** Shown below the search field while that is empty. */
  header?: ReactNode;
  onSelectEmployee: (employee: StaffMember) => void;
}

/** The whole body of a screen in which a manager finds an employee. */
export function StaffList({ header, onSelectEmployee }: StaffListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const staffQuery = useStaff(searchText);

  return (
    <KeyboardAvoidingScreen>
      <ListScreen
        query={staffQuery}
        items={staffQuery.data}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <StaffRow member={member} onPress={() => onSelectEmployee(member)} />
        )}
        header={
          <>
            <SearchField label="Search staff" value={searchText} onChange={setSearchText} />
            {searchText === '' && header}
          </>
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            message="Check the spelling, or try their employee number."
          />
        }
      />
    </KeyboardAvoidingScreen>
  );
}
