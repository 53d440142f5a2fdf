import type { ReactElement } from 'react';

import { SectionTitle } from '../layouts/SectionTitle';

/** Returns `title` and the keyed `rows` as items of a `ListScreen`, or no items if `rows` is empty. */
export function buildSection(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionTitle key={title}>{title}</SectionTitle>, ...rows] : [];
}
