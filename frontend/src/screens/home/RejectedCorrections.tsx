import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { formatDate } from '../../formatting/dates';
import { describeCorrectionError } from '../../formatting/timesheets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueuedCorrections } from '../../hooks/useCorrections';
import { PromptCard } from './PromptCard';

/** A queued correction can be refused long after its form has closed, so Home reports it. */
export function RejectedCorrections(): ReactNode {
  const navigation = useAppNavigation();
  return useQueuedCorrections().map(
    ({ body: { id, date }, errorCode }) =>
      errorCode !== null && (
        <PromptCard
          key={id}
          tone="error"
          icon="pencil-off-outline"
          title={`Your correction for ${formatDate(date, 'short')} was not sent`}
          message={describeCorrectionError(errorCode)}
        >
          <ActionButton
            tone="error"
            label="Open that day"
            onPress={() => navigation.navigate('TimesheetDetail', { date })}
          />
        </PromptCard>
      ),
  );
}
