import type { Position } from '@shiftlark/domain/schemas/clockEvent';

import { VENUE_POSITIONS } from '../seed/staff';

export const FAKE_POSITIONS = {
  'Harbour St': { ...VENUE_POSITIONS['Harbour St'], accuracyM: 12 },
  'The Wharf': { ...VENUE_POSITIONS['The Wharf'], accuracyM: 12 },
  'Off site': { lat: -33.8613, lng: 151.2108, accuracyM: 12 },
} satisfies Record<string, Position>;
