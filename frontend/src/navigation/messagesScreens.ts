import { MessageThreadScreen } from '../screens/messages/MessageThreadScreen';
import { NewMessageScreen } from '../screens/messages/NewMessageScreen';
import type { StackScreenDefinition } from './routes';

export type MessagesParamList = {
  /** Without `threadEmployeeId`, the employee's own thread. `draft` prefills the compose box. */
  MessageThread: { threadEmployeeId?: string; draft?: string };
  NewMessage: undefined;
};

export const MESSAGES_SCREENS: StackScreenDefinition[] = [
  { name: 'MessageThread', title: 'Messages', component: MessageThreadScreen },
  { name: 'NewMessage', title: 'New message', component: NewMessageScreen },
];
