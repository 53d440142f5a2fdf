import type { ReactNode } from 'react';

import { IconCircle } from '../../../components/layouts/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import type { IconName } from '../../../constants/icons';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** It edits the form in place, so unlike a `DetailRow` it has no chevron. */
export function ShortcutRow({ icon, title, onPress }: ShortcutRowProps): ReactNode {
  return <ListRow leading={<IconCircle icon={icon} size={32} />} title={title} onPress={onPress} />;
}
