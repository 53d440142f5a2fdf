import {
  countMessageCharacters,
  MAX_MESSAGE_LENGTH,
  messageBodySchema,
} from '@shiftlark/domain/schemas/message';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import { FieldMessage } from '../../components/forms/FieldMessage';
import { FormError } from '../../components/forms/FormError';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../constants/theme';
import { formatCount } from '../../formatting/counts';
import { useMessageActions, useMessageDraft } from '../../hooks/useUnsentMessages';

const SAVE_ERROR = 'Couldn’t save this message. Free up some space on your phone, then try again.';

interface ComposeBoxProps {
  threadEmployeeId: string;
  prefill?: string;
  onMessageQueued: () => void;
}

export function ComposeBox({
  threadEmployeeId,
  prefill,
  onMessageQueued,
}: ComposeBoxProps): ReactNode {
  const { colors, fonts, tones, onSolid } = useAppTheme();
  const { sendMessage } = useMessageActions();
  const [text, setText] = useMessageDraft(threadEmployeeId, prefill);
  const [saveError, setSaveError] = useState<string>();

  const characterCount = countMessageCharacters(text);
  const excessCount = characterCount - MAX_MESSAGE_LENGTH;
  const endsWithPrefill = prefill !== undefined && text.trim().endsWith(prefill.trim());

  async function submitMessage(): Promise<void> {
    // Emptied before the save, so that a double tap sends one message.
    setText('');
    setSaveError(undefined);
    try {
      await sendMessage(threadEmployeeId, text.trim());
      onMessageQueued();
    } catch {
      setText(text);
      setSaveError(SAVE_ERROR);
    }
  }

  return (
    <View style={styles.container}>
      <FormError message={saveError} />
      <View style={styles.row}>
        {/* No maxLength: it counts an emoji as two, and silently truncates pasted text. */}
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoFocus={prefill !== undefined}
          value={text}
          onChangeText={setText}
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
          accessibilityLabel="Send"
          iconColor={onSolid}
          containerColor={tones.primary.solid}
          disabled={endsWithPrefill || !messageBodySchema.safeParse(text).success}
          onPress={() => void submitMessage()}
          style={styles.sendButton}
        />
      </View>
      <FieldMessage
        hint={`${characterCount} / ${MAX_MESSAGE_LENGTH}`}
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
