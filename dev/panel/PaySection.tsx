import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { DesktopSystemSection } from './DesktopSystemSection';
import {
  amendLatestPaySlip,
  publishLeaveBalance,
  publishPayRun,
  voidLatestPaySlip,
} from './payActions';

const ACTIONS_BY_LABEL = {
  'Publish pay run': publishPayRun,
  'Amend latest slip': amendLatestPaySlip,
  'Void latest slip': voidLatestPaySlip,
  'Publish leave balance': publishLeaveBalance,
};

export function PaySection({ services }: { services: Services }): ReactNode {
  return <DesktopSystemSection services={services} topic="pay" actionsByLabel={ACTIONS_BY_LABEL} />;
}
