import { formatFullName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/layouts/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { TimesheetOwner } from '../../hooks/timesheets/useTimesheetOwner';

/** Tells a manager whose hours are on the screen. */
export function OwnerRow({ owner: { name } }: { owner: TimesheetOwner }): ReactNode {
  if (!name) return null;
  return (
    <RowGroup>
      <ListRow leading={<Avatar person={name} size={32} />} title={formatFullName(name)} />
    </RowGroup>
  );
}
