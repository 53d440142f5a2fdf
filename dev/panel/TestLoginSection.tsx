import type { Services } from '@shiftlark/frontend/src/services/Services';
import { getSessionManager } from '@shiftlark/frontend/src/services/session/SessionManager';
import type { ReactNode } from 'react';

import { DEV_BUSINESS_CODE, DEV_PASSWORD, TEST_LOGINS } from '../testLogins';
import { PanelSection } from './PanelSection';

export function TestLoginSection({ services }: { services: Services }): ReactNode {
  async function switchAccount(username: string): Promise<void> {
    const sessionManager = getSessionManager(services);
    await sessionManager.signOut();
    await sessionManager.signIn({
      businessCode: DEV_BUSINESS_CODE,
      username,
      password: DEV_PASSWORD,
    });
  }

  const actions = TEST_LOGINS.map(({ label, name, username }) => ({
    label: `${label}: ${name}`,
    run: () => switchAccount(username),
  }));
  return <PanelSection title="Sign in as" actions={actions} />;
}
