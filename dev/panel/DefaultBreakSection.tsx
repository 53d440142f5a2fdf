import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { requireSuccess } from '../harness/apiClient';
import { getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';

export function DefaultBreakSection({ services }: { services: Services }): ReactNode {
  async function publishDefaultBreak(defaultBreakMinutes: number): Promise<string> {
    const { connector, session, profile } = getDesktopSystem(services);
    const { externalId, firstName, lastName } = profile;
    const employees = [{ externalId, firstName, lastName, defaultBreakMinutes }];
    await requireSuccess(connector.put('/connector/employees', { employees }));
    await session.queryClient.invalidateQueries();
    return `${firstName}’s default break is now ${defaultBreakMinutes} min.`;
  }

  const actions = [0, 1, 30].map((minutes) => ({
    label: `${minutes} min`,
    run: () => publishDefaultBreak(minutes),
  }));
  return <PanelSection title="Desktop system: default break" actions={actions} />;
}
