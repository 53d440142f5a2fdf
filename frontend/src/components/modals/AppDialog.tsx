import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { IconCircle } from '../layouts/IconCircle';
import { ModalPortal } from './ModalPortal';

interface AppDialogProps {
  icon?: IconName;
  iconTone?: Tone;
  title: string;
  children: ReactNode;
  actions: ReactNode;
  /** Called for a press outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** A dialog that scrolls at large text sizes and stays above the keyboard. Mount it to show it. */
export function AppDialog({
  icon,
  iconTone,
  title,
  children,
  actions,
  onDismiss,
}: AppDialogProps): ReactNode {
  const backgroundColor = useAppTheme().colors.surface;
  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            contentContainerStyle={[styles.dialog, { backgroundColor }]}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {icon && <IconCircle icon={icon} tone={iconTone} size={48} />}
              <Text role="heading" variant="titleLarge">
                {title}
              </Text>
              {children}
              <View style={styles.actions}>{actions}</View>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { maxHeight: '90%', marginHorizontal: spacing.lg, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
