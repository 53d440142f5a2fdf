import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { type DesktopAction, getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';

interface DesktopSystemSectionProps {
  services: Services;
  topic: string;
  actionsByLabel: Record<string, DesktopAction>;
}

/** Runs an action as the desktop system, then invalidates the app's queries. */
export function DesktopSystemSection({
  services,
  topic,
  actionsByLabel,
}: DesktopSystemSectionProps): ReactNode {
  const actions = Object.entries(actionsByLabel).map(([label, runAction]) => ({
    label,
    run: async () => {
      const desktopSystem = getDesktopSystem(services);
      const outcome = await runAction(desktopSystem);
      await desktopSystem.session.queryClient.invalidateQueries();
      return outcome;
    },
  }));
  return <PanelSection title={`Desktop system: ${topic}`} actions={actions} />;
}
