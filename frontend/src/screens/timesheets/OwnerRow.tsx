import { formatFullName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/layouts/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { TimesheetOwner } from '../../hooks/useTimesheets';

interface OwnerRowProps {
  owner: TimesheetOwner;
  accessory?: ReactNode;
}

export function OwnerRow({ owner: { name }, accessory }: OwnerRowProps): ReactNode {
  if (!name) return null;
  return (
    <RowGroup>
      <ListRow
        accessory={accessory}
        leading={<Avatar person={name} size={32} />}
        title={formatFullName(name)}
      />
    </RowGroup>
  );
}
