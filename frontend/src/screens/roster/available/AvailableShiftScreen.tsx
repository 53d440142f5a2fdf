import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Banner } from '../../../components/layouts/Banner';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { ShiftFields, ShiftSummary } from '../../../components/shifts/ShiftOverview';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAvailableShifts } from '../../../hooks/useAvailableShifts';
import type { StackScreenProps } from '../../../navigation/routes';
import type { AvailableShifts } from '../../../services/rosterDownloads';
import { listShiftNotices } from './availableShiftNotices';
import { ShiftRequestButton } from './ShiftRequestButton';

function AvailableShiftDetail({
  shiftId,
  shifts,
  latestRequests,
}: AvailableShifts & { shiftId: string }): ReactNode {
  const navigation = useAppNavigation();
  const shift = shifts.find(({ id }) => id === shiftId);

  if (latestRequests.some((request) => request.shiftId === shiftId && request.isShiftAssigned)) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        tone="success"
        title="This shift is yours"
        message="Your request was approved, and the shift is on your roster."
        action={
          <ActionButton
            label="Open shift"
            onPress={() => navigation.replace('ShiftDetail', { shiftId })}
          />
        }
      />
    );
  }
  if (!shift) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title="Shift no longer available"
        message="It has been filled or cancelled, or it has already started."
      />
    );
  }
  return (
    <>
      <ShiftSummary shift={shift} />
      {listShiftNotices(shift).map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      <ShiftFields shift={shift} />
      <ShiftRequestButton shift={shift} />
    </>
  );
}

export function AvailableShiftScreen({ route }: StackScreenProps<'AvailableShift'>): ReactNode {
  const query = useAvailableShifts();
  return (
    <Screen query={query}>
      {query.data && <AvailableShiftDetail {...query.data} shiftId={route.params.shiftId} />}
    </Screen>
  );
}
