import type { RosterMember } from '@shiftlark/domain/schemas/teamRoster';
import type { ReactNode } from 'react';

import { IconLabel } from '../../../components/layouts/IconLabel';
import { PersonRow } from '../../../components/lists/PersonRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { LEAVE_APPEARANCES } from '../../../constants/appearances';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { describeLeave } from './rosterLabels';
import { useStaffPageLink } from './useStaffPageLink';

interface AwayRowProps {
  member: RosterMember;
  /** The blocks of one date. */
  leaveBlocks: RosterMember['leaveBlocks'];
}

export function AwayRow({ member, leaveBlocks }: AwayRowProps): ReactNode {
  const businessTime = useBusinessTime();
  const openStaffPage = useStaffPageLink(member);
  return (
    <RowGroup>
      <PersonRow
        person={member}
        subtitle={leaveBlocks.map((block, index) => (
          <IconLabel
            key={index}
            {...LEAVE_APPEARANCES[block.kind]}
            label={describeLeave(block, businessTime)}
          />
        ))}
        onPress={openStaffPage}
      />
    </RowGroup>
  );
}
