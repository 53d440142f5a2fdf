import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

const MIN_FIELD_WIDTH = 120;

/** Lays fields or buttons side by side at equal widths, and stacks them at large text sizes. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
