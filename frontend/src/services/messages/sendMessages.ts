import type { Session } from '../session/Session';

export const sendMessages: (session: Session) => Promise<void> = () => Promise.resolve();
