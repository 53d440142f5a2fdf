import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { runPayDayExport } from '../harness/payDayExport';
import { type DesktopSystem, getToday } from './desktopSystem';
import { DesktopSystemSection } from './DesktopSystemSection';

async function exportHours(desktopSystem: DesktopSystem): Promise<string> {
  const batches = await runPayDayExport(desktopSystem.connector, getToday(desktopSystem));
  return `Timesheets sent to payroll: ${batches.flatMap((batch) => batch.timesheets).length}.`;
}

const ACTIONS_BY_LABEL = { 'Export hours up to today': exportHours };

export function ExportSection({ services }: { services: Services }): ReactNode {
  return (
    <DesktopSystemSection services={services} topic="pay day" actionsByLabel={ACTIONS_BY_LABEL} />
  );
}
