import type { ReactNode } from 'react';

import { EmptyState } from '../../components/layouts/EmptyState';
import { ListScreen } from '../../components/lists/ListScreen';
import { usePostedShifts } from '../../hooks/usePostedShifts';
import { PostedShiftCard } from '../roster/posted/PostedShiftCard';

export function RequestsScreen(): ReactNode {
  const query = usePostedShifts();
  return (
    <ListScreen
      query={query}
      items={query.data?.filter(({ requests }) =>
        requests.some(({ status }) => status === 'pending'),
      )}
      getKey={(shift) => shift.id}
      renderItem={(shift) => <PostedShiftCard shift={shift} />}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title="No requests"
          message="Requests for shifts, cover and time off appear here."
        />
      }
    />
  );
}
