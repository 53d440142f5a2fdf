import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import type { Tone } from '../../constants/theme';
import { type UnsentMessage, useMessageActions } from '../../hooks/useUnsentMessages';
import { MessageBubble, type MessageFootnote } from './MessageBubble';

const STATUS_APPEARANCES: Record<
  UnsentMessage['status'],
  { tone: Tone; footnote: MessageFootnote }
> = {
  sending: {
    tone: 'primary',
    footnote: { text: 'Sending…', tone: 'neutral', icon: 'clock-outline' },
  },
  failed: {
    tone: 'warning',
    footnote: {
      text: 'Not sent yet. We’ll keep trying.',
      tone: 'warning',
      icon: 'cloud-off-outline',
    },
  },
  rejected: {
    tone: 'error',
    footnote: { text: 'Couldn’t be delivered', tone: 'error', icon: 'alert-circle-outline' },
  },
};

const DELETION_CONFIRMATION = {
  icon: 'delete-outline',
  title: 'Delete this message?',
  message: 'Shiftlark will stop trying to send it.',
  confirmLabel: 'Delete message',
  cancelLabel: 'Keep',
} as const;

export function UnsentMessageBubble({ message }: { message: UnsentMessage }): ReactNode {
  const { retryMessage, deleteMessage } = useMessageActions();
  return (
    <>
      <MessageBubble {...STATUS_APPEARANCES[message.status]} body={message.body} />
      {message.status !== 'sending' && (
        <View style={styles.actions}>
          <ConfirmButton
            mode="text"
            tone="neutral"
            label="Delete"
            confirmation={DELETION_CONFIRMATION}
            onPress={() => deleteMessage(message)}
          />
          <ActionButton
            mode="text"
            label="Retry"
            accessibilityLabel="Retry sending"
            onPress={() => retryMessage(message)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
