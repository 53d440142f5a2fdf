import { getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Banner } from '../../../components/layouts/Banner';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { OwnAbsence, ReportAbsenceButton } from '../../../components/shifts/OwnAbsence';
import { ShiftFields, ShiftSummary } from '../../../components/shifts/ShiftOverview';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { getErrorCode } from '../../../formatting/errors';
import { describeShiftClash } from '../../../formatting/roster';
import { useOpenRoster } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useProfile } from '../../../hooks/useProfile';
import { useRosterWeek } from '../../../hooks/useRoster';
import { useShift } from '../../../hooks/useShift';
import type { StackScreenProps } from '../../../navigation/routes';
import { ShiftChangeCard } from '../changes/ChangeCards';
import { ShiftMessageButton } from '../ShiftMessageButton';
import { CoverOfferCard, OfferCoverButton } from './CoverOffer';

function ShiftDetail({ shift }: { shift: Shift }): ReactNode {
  const profile = useProfile();
  const { timezone } = useBusinessTime();
  const week = getWeekRange(toBusinessDate(shift.start, timezone), profile.business.weekStartsOn);
  const { data: roster } = useRosterWeek(week);
  const clash = roster && describeShiftClash(shift, roster, profile, timezone);
  const now = useCurrentTime().toISOString();
  const isExpected = shift.status === 'rostered' && !shift.absence;
  const isUpcoming = isExpected && shift.start > now;

  return (
    <>
      <ShiftSummary shift={shift} />
      {shift.unacknowledgedChange && (
        <ShiftChangeCard shift={shift} change={shift.unacknowledgedChange} />
      )}
      {clash && (
        <Banner
          tone="error"
          icon="alert-outline"
          title={clash.label}
          message="You are still rostered on. Message management to sort it out."
        />
      )}
      {isUpcoming && shift.isOfferedForCover && <CoverOfferCard shiftId={shift.id} />}
      {shift.status === 'rostered' && shift.absence && (
        <OwnAbsence shift={shift} absence={shift.absence} />
      )}
      <ShiftFields shift={shift} />
      {isExpected && shift.end > now && <ReportAbsenceButton shiftId={shift.id} />}
      {isUpcoming && !shift.isOfferedForCover && <OfferCoverButton shiftId={shift.id} />}
      <ShiftMessageButton shift={shift} clash={clash} />
    </>
  );
}

export function ShiftDetailScreen({ route }: StackScreenProps<'ShiftDetail'>): ReactNode {
  const query = useShift(route.params.shiftId);
  const openRoster = useOpenRoster();

  if (query.error && getErrorCode(query.error) === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title="This shift is no longer on your roster"
          message="Open your roster to see when you are working."
          action={<ActionButton mode="outlined" label="Open roster" onPress={openRoster} />}
        />
      </Screen>
    );
  }
  return <Screen query={query}>{query.data && <ShiftDetail shift={query.data} />}</Screen>;
}
