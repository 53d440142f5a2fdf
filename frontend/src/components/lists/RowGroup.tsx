import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { Card } from '../layouts/Card';
import { SectionTitle } from '../layouts/SectionTitle';

/** Renders a divider between each two of `children`. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  return Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Divider style={{ marginHorizontal: spacing.md }} />}
      {row}
    </>
  ));
}

/** A card of rows, under an optional section title. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        <DividedRows>{children}</DividedRows>
      </Card>
    </>
  );
}
