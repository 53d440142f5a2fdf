import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { FakeDocuments } from '../fakes/FakeDocuments';
import { getDesktopSystem } from './desktopSystem';
import { MailSection } from './MailSection';
import { type PanelAction, PanelSection } from './PanelSection';
import {
  amendLatestPaySlip,
  publishLeaveBalance,
  publishPayRun,
  voidLatestPaySlip,
} from './payActions';

const PAY_ACTIONS = {
  'Publish pay run': publishPayRun,
  'Amend latest slip': amendLatestPaySlip,
  'Void latest slip': voidLatestPaySlip,
  'Publish leave balance': publishLeaveBalance,
};

export function PaySection({ services }: { services: Services }): ReactNode {
  const actions = Object.entries(PAY_ACTIONS).map(([label, runAction]): PanelAction => ({
    label,
    run: async () => {
      const desktopSystem = getDesktopSystem(services);
      const outcome = await runAction(desktopSystem);
      await desktopSystem.session.queryClient.invalidateQueries();
      return outcome;
    },
  }));
  return (
    <>
      <PanelSection title="Desktop system: pay" actions={actions} />
      {services.documents instanceof FakeDocuments && (
        <MailSection documents={services.documents} />
      )}
    </>
  );
}
