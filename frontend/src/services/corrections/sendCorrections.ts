import type { Session } from '../session/Session';

export const sendCorrections: (session: Session) => Promise<void> = () => Promise.resolve();
