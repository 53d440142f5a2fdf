import {
  type DetailChangeDecision,
  detailChangeSchema,
} from '@shiftlark/domain/schemas/detailChange';
import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { requireSuccess } from '../harness/apiClient';
import { getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';

const REJECTION_REASON = 'This doesn’t match our records. Please check it with payroll.';

export function DetailChangeSection({ services }: { services: Services }): ReactNode {
  async function decidePendingChange(decision: DetailChangeDecision): Promise<string> {
    const { connector, session, profile } = getDesktopSystem(services);
    const { items } = await session.api.getPage('/detail-changes', detailChangeSchema);
    const pendingChange = items.find((change) => change.status === 'pending');
    if (!pendingChange) return `${profile.firstName} has no pending change. Edit My details first.`;

    await requireSuccess(
      connector.post(`/connector/detail-changes/${pendingChange.id}/decision`, decision),
    );
    return `${profile.firstName}’s change was ${decision.status}.`;
  }

  const actions = [
    { label: 'Accept', run: () => decidePendingChange({ status: 'accepted' }) },
    {
      label: 'Reject',
      run: () => decidePendingChange({ status: 'rejected', reason: REJECTION_REASON }),
    },
  ];
  return <PanelSection title="Desktop system: detail change" actions={actions} />;
}
