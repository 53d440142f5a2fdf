import type { StackScreenDefinition } from './routes';

export type MessagesParamList = {
  MessageThread: { threadEmployeeId?: string; draft?: string };
};

export const MESSAGES_SCREENS: StackScreenDefinition[] = [];
