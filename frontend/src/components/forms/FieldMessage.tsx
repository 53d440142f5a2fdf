import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';

/** The line under a field: `error` if defined, otherwise `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  const { colors } = useAppTheme();
  if (error !== undefined) {
    return (
      <Caption role="alert" aria-live="polite" style={[styles.message, { color: colors.error }]}>
        {error}
      </Caption>
    );
  }
  return hint === undefined ? null : <Caption style={styles.message}>{hint}</Caption>;
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
});
