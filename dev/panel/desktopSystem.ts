import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Profile } from '@shiftlark/domain/schemas/employee';
import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { Session } from '@shiftlark/frontend/src/services/session/Session';
import { getSessionManager } from '@shiftlark/frontend/src/services/session/SessionManager';

import { type ApiClient, createApiClient } from '../harness/apiClient';
import { DEV_CONNECTOR_KEY } from '../testLogins';

export interface DesktopSystem {
  /** Ignores the network switch, which applies only to the phone. */
  connector: ApiClient;
  session: Session;
  /** The signed-in employee, the subject of the panel's actions. */
  profile: Profile;
}

/** Resolves with the outcome to show. */
export type DesktopAction = (desktopSystem: DesktopSystem) => Promise<string>;

export function getDesktopSystem(services: Services): DesktopSystem {
  const session = getSessionManager(services).getSession();
  if (!session) throw new Error('Sign in first');
  return {
    connector: createApiClient(services.apiUrl, DEV_CONNECTOR_KEY),
    session,
    profile: session.initialProfile,
  };
}

export function getToday({ profile }: DesktopSystem): string {
  return toBusinessDate(new Date(), profile.business.timezone);
}
