import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardAvoidingScreen } from '../../components/layouts/KeyboardAvoidingScreen';
import { useBottomInset } from '../../components/layouts/useScreenContentStyle';
import { MAX_CONTENT_WIDTH } from '../../constants/theme';

/** A screen whose last child, a `ComposeBox`, stays above the keyboard and the home indicator. */
export function ComposeLayout({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <KeyboardAvoidingScreen>{children}</KeyboardAvoidingScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
