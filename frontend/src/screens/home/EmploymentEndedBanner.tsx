import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { useProfile } from '../../hooks/useProfile';

/** The clock buttons stay enabled, because a rehire may not have reached this phone. */
export function EmploymentEndedBanner(): ReactNode {
  const profile = useProfile();
  const { today } = useBusinessTime();
  if (profile.employmentEndDate === null || isEmployedOn(profile, today)) return null;

  return (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title={`Your employment ended on ${formatDate(profile.employmentEndDate, 'dayMonthYear')}`}
      message="New shifts won’t be counted. You can still read your pay slips and timesheets. If this is wrong, tell your manager."
    />
  );
}
