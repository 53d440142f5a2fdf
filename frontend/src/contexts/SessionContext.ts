import { createContext } from 'react';

import type { Session } from '../services/session/Session';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
