import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { runPayDayExport } from '../harness/payDayExport';
import { getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';

export function ExportSection({ services }: { services: Services }): ReactNode {
  async function exportHours(): Promise<string> {
    const { connector, session, profile } = getDesktopSystem(services);
    const today = toBusinessDate(new Date(), profile.business.timezone);
    const batches = await runPayDayExport(connector, today);
    await session.queryClient.invalidateQueries();
    return `Timesheets sent to payroll: ${batches.flatMap((batch) => batch.timesheets).length}.`;
  }

  const actions = [{ label: 'Export hours up to today', run: exportHours }];
  return <PanelSection title="Desktop system: pay day" actions={actions} />;
}
