import {
  countMessageCharacters,
  MAX_MESSAGE_LENGTH,
  messageBodySchema,
} from '@shiftlark/domain/schemas/message';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import { FieldMessage } from '../../components/forms/FieldMessage';
import { FormError } from '../../components/forms/FormError';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../constants/theme';
import { formatCount } from '../../formatting/counts';

interface ComposeBoxProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
  /** The accessible name of the send button. */
  sendLabel: string;
  errorMessage: string | null;
  /** An empty or overlong `text` also disables the send button. */
  isDisabled: boolean;
  isSending?: boolean;
  onSend: () => void;
}

export function ComposeBox({
  text,
  onChangeText,
  autoFocus,
  sendLabel,
  errorMessage,
  isDisabled,
  isSending = false,
  onSend,
}: ComposeBoxProps): ReactNode {
  const { colors, fonts, tones, onSolid } = useAppTheme();
  const characterCount = countMessageCharacters(text);
  const excessCount = characterCount - MAX_MESSAGE_LENGTH;

  return (
    <View style={styles.container}>
      <FormError message={errorMessage} />
      <View style={styles.row}>
        {/* No maxLength: it counts an emoji as two, and silently truncates pasted text. */}
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoFocus={autoFocus}
          readOnly={isSending}
          value={text}
          onChangeText={onChangeText}
          style={[
            fonts.bodyLarge,
            styles.input,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: excessCount > 0 ? colors.error : colors.outline,
            },
          ]}
        />
        <IconButton
          icon="send"
          mode="contained"
          accessibilityLabel={sendLabel}
          iconColor={onSolid}
          containerColor={tones.primary.solid}
          disabled={isDisabled || isSending || !messageBodySchema.safeParse(text).success}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
      <FieldMessage
        hint={isSending ? 'Sending…' : `${characterCount} / ${MAX_MESSAGE_LENGTH}`}
        error={excessCount > 0 ? `${formatCount(excessCount, 'character')} too many` : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 114,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radius.summary,
  },
  sendButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radius.summary,
    margin: 0,
  },
});
