import type { Audience } from '@shiftlark/domain/schemas/groupMessage';

import { formatCount } from '../../../formatting/counts';
import { formatDateWithYear } from '../../../formatting/dates';

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

/** Formats as "The Wharf", "Rostered Sat 13 Mar" or "Chosen people". */
export function describeAudience(audience: Audience, today: string): string {
  switch (audience.kind) {
    case 'location':
      return audience.location;
    case 'date':
      return `Rostered ${formatDateWithYear(audience.date, 'short', today)}`;
    case 'selection':
      return 'Chosen people';
  }
}
