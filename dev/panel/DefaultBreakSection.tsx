import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { requireSuccess } from '../harness/apiClient';
import type { DesktopAction, DesktopSystem } from './desktopSystem';
import { DesktopSystemSection } from './DesktopSystemSection';

async function publishDefaultBreak(
  { connector, profile }: DesktopSystem,
  defaultBreakMinutes: number,
): Promise<string> {
  const { externalId, firstName, lastName } = profile;
  const employees = [{ externalId, firstName, lastName, defaultBreakMinutes }];
  await requireSuccess(connector.put('/connector/employees', { employees }));
  return `${firstName}’s default break is now ${defaultBreakMinutes} min.`;
}

const ACTIONS_BY_LABEL: Record<string, DesktopAction> = {
  '0 min': (system) => publishDefaultBreak(system, 0),
  '1 min': (system) => publishDefaultBreak(system, 1),
  '30 min': (system) => publishDefaultBreak(system, 30),
};

export function DefaultBreakSection({ services }: { services: Services }): ReactNode {
  return (
    <DesktopSystemSection
      services={services}
      topic="default break"
      actionsByLabel={ACTIONS_BY_LABEL}
    />
  );
}
