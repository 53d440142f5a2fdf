import { getRequestOutcome, REQUEST_END_REASON_TEXTS } from '@shiftlark/domain/notificationText';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';

import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';
import { describeLeaveClash } from '../../../formatting/roster';
import type { AvailableShift } from '../../../services/rosterDownloads';
import { REQUEST_APPEARANCES } from '../requestAppearance';

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const COVER_NOTICE: Notice = {
  icon: 'account-switch-outline',
  tone: 'primary',
  title: 'Cover needed',
  message: 'A colleague has offered this shift. Any notes show once it is yours.',
};

const DIRECT_OFFER_NOTICE: Notice = {
  icon: 'account-heart-outline',
  tone: 'success',
  title: 'Offered to you',
  message: 'A manager is asking if you can work this shift. Others may have been asked too.',
};

const PENDING_NOTICE: Notice = {
  ...REQUEST_APPEARANCES.pending,
  message: 'The shift is yours once your request is approved.',
};

const OVERLAP_NOTICE: Notice = {
  icon: 'alert-outline',
  tone: 'error',
  title: 'Clashes with your shift',
  message: 'You can’t request a shift while you are rostered on.',
};

function buildOutcomeNotice(request: ShiftRequest): Notice {
  const { endReason, reason } = request;
  return {
    ...REQUEST_APPEARANCES[getRequestOutcome(request)],
    message: endReason
      ? `${REQUEST_END_REASON_TEXTS[endReason]}.`
      : `Your last request for this shift was declined${reason ? `: “${reason}”` : '.'}`,
  };
}

/** Lists the notices for a cover offer, the request's status and any clash. */
export function listShiftNotices({
  isOfferedForCover,
  hasDirectOffer,
  latestRequest,
  clashingShift,
  clashingLeave,
}: AvailableShift): Notice[] {
  const notices: Notice[] = [];
  if (hasDirectOffer) notices.push(DIRECT_OFFER_NOTICE);
  else if (isOfferedForCover) notices.push(COVER_NOTICE);
  if (latestRequest?.status === 'pending') notices.push(PENDING_NOTICE);
  if (latestRequest?.status === 'declined') notices.push(buildOutcomeNotice(latestRequest));
  if (clashingShift) {
    notices.push(OVERLAP_NOTICE);
  } else if (clashingLeave) {
    notices.push({
      icon: 'alert-outline',
      tone: 'error',
      title: describeLeaveClash(clashingLeave),
      message: 'Request it only if you can work then.',
    });
  }
  return notices;
}
