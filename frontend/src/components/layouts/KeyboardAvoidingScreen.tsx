import { HeaderHeightContext } from '@react-navigation/elements';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Pads on Android too: an edge-to-edge window does not resize for the keyboard. */
export function KeyboardAvoidingScreen({ children }: PropsWithChildren): ReactNode {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
