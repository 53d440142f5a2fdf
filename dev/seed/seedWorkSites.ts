import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';
import { VENUE_POSITIONS } from './staff';

const VENUE_RADIUS_M = 60;

export async function seedWorkSites({ business }: SeedContext): Promise<void> {
  const workSites = Object.entries(VENUE_POSITIONS).map(([location, position]) => ({
    location,
    ...position,
    radiusM: VENUE_RADIUS_M,
  }));
  await requireSuccess(business.connector.put('/connector/work-sites', { workSites }));
}
