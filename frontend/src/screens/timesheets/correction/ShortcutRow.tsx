import type { ReactNode } from 'react';

import { IconCircle } from '../../../components/layouts/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import type { IconName } from '../../../constants/icons';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** Has no chevron, unlike `DetailRow`, because `onPress` edits the form and does not navigate. */
export function ShortcutRow({ icon, title, onPress }: ShortcutRowProps): ReactNode {
  return <ListRow leading={<IconCircle icon={icon} size={32} />} title={title} onPress={onPress} />;
}
