import { type ReactNode, useState } from 'react';

import { useMessageActions, useMessageDraft } from '../../hooks/useUnsentMessages';
import { ComposeBox } from './ComposeBox';

const SAVE_ERROR = 'Couldn’t save this message. Free up some space on your phone, then try again.';

interface ThreadComposeBoxProps {
  threadEmployeeId: string;
  prefill?: string;
  onMessageQueued: () => void;
}

export function ThreadComposeBox({
  threadEmployeeId,
  prefill,
  onMessageQueued,
}: ThreadComposeBoxProps): ReactNode {
  const { sendMessage } = useMessageActions();
  const [text, setText] = useMessageDraft(threadEmployeeId, prefill);
  const [saveError, setSaveError] = useState<string | null>(null);
  const endsWithPrefill = prefill !== undefined && text.trim().endsWith(prefill.trim());

  async function submitMessage(): Promise<void> {
    // Emptied before the save, so that a double tap sends one message.
    setText('');
    setSaveError(null);
    try {
      await sendMessage(threadEmployeeId, text.trim());
      onMessageQueued();
    } catch {
      setText(text);
      setSaveError(SAVE_ERROR);
    }
  }

  return (
    <ComposeBox
      autoFocus={prefill !== undefined}
      text={text}
      onChangeText={setText}
      sendLabel="Send"
      errorMessage={saveError}
      isDisabled={endsWithPrefill}
      onSend={() => void submitMessage()}
    />
  );
}
