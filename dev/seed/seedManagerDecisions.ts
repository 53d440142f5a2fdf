import type { Page } from '@shiftlark/domain/schemas/common';
import type { RequestDecision } from '@shiftlark/domain/schemas/request';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';

import { requireSuccess } from '../harness/apiClient';
import { getWeekdayDate, toSeedInterval } from './regularShifts';
import type { SeedContext } from './SeedContext';
import { COLLEAGUE_EXTERNAL_ID, MANAGER_EXTERNAL_ID } from './staff';

const DECISIONS: [string, RequestDecision][] = [
  ['1005', { status: 'declined', reason: 'I need someone who has closed before.' }],
  [COLLEAGUE_EXTERNAL_ID, { status: 'approved' }],
];

/** The manager decides two requests for a published shift that follows the last regular one. */
export async function seedManagerDecisions({
  business,
  getAccount,
  today,
}: SeedContext): Promise<void> {
  const manager = getAccount(MANAGER_EXTERNAL_ID);
  const date = getWeekdayDate(today, 4, 'Sat');
  const shift = {
    ...toSeedInterval(date, '16:00', '22:00'),
    externalId: `closing-${date}`,
    employeeExternalId: null,
    role: 'Floor',
    location: 'The Wharf',
  };
  await requireSuccess(business.connector.put('/connector/shifts', { shifts: [shift] }));
  const { items } = await requireSuccess(
    getAccount(COLLEAGUE_EXTERNAL_ID).get<Page<Shift>>(
      `/shifts?available=true&from=${date}&to=${date}`,
    ),
  );

  for (const [externalId, decision] of DECISIONS) {
    const { id } = await requireSuccess(
      getAccount(externalId).post<ShiftRequest>('/shift-requests', { shiftId: items[0]?.id }),
    );
    await requireSuccess(manager.post(`/shift-requests/${id}/decision`, decision));
  }
}
