import { useServices } from '../../contexts/ServicesContext';
import { getSessionManager, type SessionManager } from '../../services/session/SessionManager';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}
