import type { ReactNode } from 'react';

import { PersonRow } from '../../components/lists/PersonRow';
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
      <PersonRow person={name} accessory={accessory} />
    </RowGroup>
  );
}
