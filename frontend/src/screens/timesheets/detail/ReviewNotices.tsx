import { listReviewItemReasons } from '@shiftlark/domain/hours/timesheetReview';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layouts/Banner';
import { REVIEW_REASON_APPEARANCES } from '../../../constants/reviewAppearance';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay } from '../../../hooks/useTimesheets';

/** Says why the day awaits a manager. A pending correction answers for the day, with its own card. */
export function ReviewNotices({
  day,
  isReviewer,
}: {
  day: EmployeeDay;
  isReviewer: boolean;
}): ReactNode {
  const now = useCurrentTime();
  if (day.hasPendingCorrection) return null;

  return listReviewItemReasons(day, now).map((reason) => {
    const { label, icon, tone, explanation } = REVIEW_REASON_APPEARANCES[reason];
    const nextStep = !isReviewer && tone === 'warning' ? ' A manager will check it.' : '';
    return (
      <Banner key={reason} tone={tone} icon={icon} title={label} message={explanation + nextStep} />
    );
  });
}
