import { requireSuccess } from '../harness/apiClient';
import { listRegularShifts } from './regularShifts';
import type { SeedContext } from './SeedContext';

export async function seedRoster({ business, today }: SeedContext): Promise<void> {
  await requireSuccess(
    business.connector.put('/connector/shifts', { shifts: listRegularShifts(today) }),
  );
}
