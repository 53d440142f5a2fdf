import type { ReactNode } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from './ActionButton';

/** Opens the employee's own thread with `draft` in the compose box. */
export function MessageManagementButton({ draft }: { draft: string }): ReactNode {
  const navigation = useAppNavigation();
  const { employeeId } = useSession();
  return (
    <ActionButton
      mode="outlined"
      icon="message-outline"
      label="Message management"
      onPress={() =>
        navigation.navigate('MessageThread', { threadEmployeeId: employeeId, draft }, { pop: true })
      }
    />
  );
}
