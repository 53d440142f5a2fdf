import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../constants/theme';
import { KeyboardAvoidingScreen } from '../layouts/KeyboardAvoidingScreen';
import { useScreenContentStyle } from '../layouts/useScreenContentStyle';

/** A scrolling screen whose fields and buttons stay usable with the keyboard open. */
export function FormScreen({ children }: PropsWithChildren): ReactNode {
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAvoidingScreen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, { gap: spacing.md }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}
