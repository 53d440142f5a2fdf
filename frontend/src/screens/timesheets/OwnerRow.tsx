import { formatFullName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/layouts/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { TimesheetOwner } from '../../hooks/useTimesheets';

/** Tells a manager whose hours are on the screen. */
export function OwnerRow({
  owner: { name },
  accessory,
}: {
  owner: TimesheetOwner;
  accessory?: ReactNode;
}): ReactNode {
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
