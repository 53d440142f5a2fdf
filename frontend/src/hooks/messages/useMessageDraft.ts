import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { messageQueryKeys } from '../../services/messages/messageQueryKeys';

function appendPrefill(savedText: string, prefill: string): string {
  if (savedText.includes(prefill)) return savedText;
  return savedText === '' ? prefill : `${savedText}\n${prefill}`;
}

/**
 * The text of one thread's compose box. The query cache holds it, so it outlasts the screen and a
 * restart, and goes at sign-out. `prefill` is kept only once the text has been edited.
 */
export function useMessageDraft(
  threadEmployeeId: string,
  prefill = '',
): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = messageQueryKeys.draft(threadEmployeeId);
  const [text, setText] = useState(() =>
    appendPrefill(queryClient.getQueryData<string>(queryKey) ?? '', prefill),
  );

  function saveText(newText: string): void {
    setText(newText);
    queryClient.setQueryData(queryKey, newText);
  }
  return [text, saveText];
}
