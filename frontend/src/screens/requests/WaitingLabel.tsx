import type { ReactNode } from 'react';

import { IconLabel } from '../../components/layouts/IconLabel';

const LABELS_BY_DECIDER = {
  desktop: 'Waiting for the office',
  manager: 'Waiting for another manager',
};

export function WaitingLabel({ decider }: { decider: keyof typeof LABELS_BY_DECIDER }): ReactNode {
  return <IconLabel icon="timer-sand" tone="warning" label={LABELS_BY_DECIDER[decider]} />;
}
