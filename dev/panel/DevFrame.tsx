import { darkTheme } from '@shiftlark/frontend/src/constants/theme';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { DevEnvironment } from '../DevEnvironment';
import { DevPanel } from './DevPanel';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 340;

/** Shows the dev panel beside the app on a wide screen, and in a drawer under it on a phone. */
export function DevFrame({
  environment,
  children,
}: PropsWithChildren<{ environment: DevEnvironment }>): ReactNode {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  if (environment.isPanelHidden) return children;

  return (
    <View style={[styles.frame, isWide && styles.wideFrame]}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {!isWide && (
        <Pressable role="button" onPress={() => setIsDrawerOpen(!isDrawerOpen)}>
          <Text style={styles.drawerHandle}>{isDrawerOpen ? 'Close dev panel' : 'Dev panel'}</Text>
        </Pressable>
      )}
      {(isWide || isDrawerOpen) && (
        <View style={isWide ? styles.sidePanel : styles.fill}>
          <DevPanel environment={environment} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: darkTheme.colors.surface,
  },
  wideFrame: { flexDirection: 'row' },
  fill: { flex: 1 },
  phone: { width: PHONE_WIDTH, overflow: 'hidden' },
  sidePanel: { flex: 1, maxWidth: 2 * PANEL_WIDTH },
  drawerHandle: {
    padding: 6,
    fontSize: 12,
    textAlign: 'center',
    color: darkTheme.colors.onSurface,
  },
});
