import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { Card } from '../layouts/Card';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
});
