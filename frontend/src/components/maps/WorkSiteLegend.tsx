import type { LocatedEvent } from '@shiftlark/domain/workSite';
import { compact, uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WORK_SITE_TONE } from '../../constants/clockAppearance';
import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { getAreaColors } from './mapShapes';

/** Names the site circles on a map of `clockEvents`. */
export function WorkSiteLegend({ clockEvents }: { clockEvents: LocatedEvent[] }): ReactNode {
  const { fillColor, strokeColor } = getAreaColors(useAppTheme(), WORK_SITE_TONE);
  const locations = uniq(compact(clockEvents.map((event) => event.workSite?.location)));
  if (locations.length === 0) return null;

  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, { backgroundColor: fillColor, borderColor: strokeColor }]} />
      <Caption style={styles.label}>{`Work site: ${locations.join(', ')}`}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  swatch: { width: 14, height: 14, borderRadius: 7, borderWidth: 1 },
  label: { flex: 1 },
});
