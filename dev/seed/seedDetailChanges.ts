import { addCalendarDays, toInstant } from '@shiftlark/domain/businessDate';
import type {
  DetailChange,
  DetailChangeDecision,
  DetailChangeInput,
} from '@shiftlark/domain/schemas/detailChange';

import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';
import { SEED_TIMEZONE } from './staff';

interface SeedDetailChange extends DetailChangeInput {
  externalId: string;
  decision?: DetailChangeDecision;
}

// Employee 1001 has none, so that the edit form is open to the main test login.
const DETAIL_CHANGES: SeedDetailChange[] = [
  {
    externalId: '1002',
    fields: { address: '27 Banksia Road, Marrickville' },
    decision: { status: 'rejected', reason: 'Please add your state and postcode.' },
  },
  { externalId: '1004', fields: { emergencyName: 'Soo-ah Lee', emergencyPhone: '0491 570 110' } },
  { externalId: '1005', fields: { phone: '0491 570 313' }, decision: { status: 'accepted' } },
];

export async function seedDetailChanges({
  api,
  business,
  getAccount,
  today,
}: SeedContext): Promise<void> {
  for (const { externalId, fields, decision } of DETAIL_CHANGES) {
    api.setCurrentTime(toInstant(addCalendarDays(today, -2), '19:40', SEED_TIMEZONE));
    const { id } = await requireSuccess(
      getAccount(externalId).post<DetailChange>('/detail-changes', { fields }),
    );
    if (!decision) continue;

    api.setCurrentTime(toInstant(addCalendarDays(today, -1), '09:15', SEED_TIMEZONE));
    await requireSuccess(
      business.connector.post(`/connector/detail-changes/${id}/decision`, decision),
    );
  }
}
