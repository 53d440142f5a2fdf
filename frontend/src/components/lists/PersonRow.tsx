import { formatFullName, type PersonName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';

import { Avatar } from '../layouts/Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'leading' | 'title'> {
  person: PersonName;
}

export function PersonRow({ person, ...props }: PersonRowProps): ReactNode {
  return <ListRow {...props} leading={<Avatar person={person} />} title={formatFullName(person)} />;
}
