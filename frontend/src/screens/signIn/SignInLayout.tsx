import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivacyPolicyButton } from '../../components/forms/PrivacyPolicyButton';
import { Card } from '../../components/layouts/Card';
import { IconCircle } from '../../components/layouts/IconCircle';
import { KeyboardAvoidingScreen } from '../../components/layouts/KeyboardAvoidingScreen';
import { radius, spacing, useAppTheme } from '../../constants/theme';

const CARD_OVERLAP = 80;
const HEADER_HEIGHT_RATIO = 0.33;

export function SignInLayout({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { brand } = useAppTheme();
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height * HEADER_HEIGHT_RATIO;

  return (
    <KeyboardAvoidingScreen>
      <View style={{ height: insets.top, backgroundColor: brand.background }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <View style={[styles.header, { minHeight, backgroundColor: brand.background }]}>
          <Text variant="displaySmall" maxFontSizeMultiplier={1.5} style={{ color: brand.text }}>
            Shiftlark
          </Text>
          <Text variant="bodyMedium" style={[styles.centered, { color: brand.text }]}>
            Your shifts, hours and pay
          </Text>
        </View>
        <Card style={styles.card}>
          <View style={styles.cardHeading}>
            <IconCircle icon="bird" size={64} />
            <Text role="heading" variant="headlineSmall" style={styles.centered}>
              {title}
            </Text>
          </View>
          {children}
        </Card>
        <View style={styles.footer}>
          <PrivacyPolicyButton />
        </View>
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  card: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingTop: spacing.xl,
    paddingHorizontal: '4%',
    borderRadius: radius.sheet,
  },
  cardHeading: { alignItems: 'center', gap: spacing.sm },
  footer: { alignSelf: 'center', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { textAlign: 'center' },
});
