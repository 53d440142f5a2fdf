import { REVIEW_REASON_APPEARANCES } from '../../constants/reviewAppearance';

export const REASON_APPEARANCES = {
  ...REVIEW_REASON_APPEARANCES,
  off_site: {
    label: 'Off site',
    icon: 'map-marker-radius-outline',
    tone: 'warning',
    explanation: 'A time was clocked away from the work site. The hours still count.',
  },
} as const;
