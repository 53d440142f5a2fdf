import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Message } from '@shiftlark/domain/schemas/message';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { UnsentMessage } from '../../hooks/useUnsentMessages';

export interface ThreadRow {
  message: Message | UnsentMessage;
  /** Set on the first message of each business date. */
  separatorDate?: string;
}

/**
 * Returns the rows newest first, as `sentMessages` are. A message whose response was lost is in both
 * lists, and shows once, as sent.
 */
export function buildThreadRows(
  sentMessages: Message[],
  unsentMessages: UnsentMessage[],
  timezone: string,
): ThreadRow[] {
  const localMessages = differenceBy(unsentMessages, sentMessages, (message) => message.id);
  const messages = [...localMessages.reverse(), ...sentMessages];
  const dates = messages.map((message) =>
    toBusinessDate('sentAt' in message ? message.sentAt : message.queuedAt, timezone),
  );
  return messages.map((message, index) => ({
    message,
    separatorDate: dates[index] === dates[index + 1] ? undefined : dates[index],
  }));
}
