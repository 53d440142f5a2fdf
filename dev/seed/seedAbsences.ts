import { randomUUID } from 'node:crypto';

import { addCalendarDays, DAYS_PER_WEEK } from '@shiftlark/domain/businessDate';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Shift } from '@shiftlark/domain/schemas/shift';

import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';

const WEEKEND_COOK_EXTERNAL_ID = '1010';
const WEEKDAY_COOK_EXTERNAL_ID = '1006';

/** The weekend cook cannot work the next shift after today, and the weekday cook asks to cover it. */
export async function seedAbsences({ getAccount, today }: SeedContext): Promise<void> {
  const cook = getAccount(WEEKEND_COOK_EXTERNAL_ID);
  const query = `from=${addCalendarDays(today, 1)}&to=${addCalendarDays(today, DAYS_PER_WEEK)}`;
  const { items } = await requireSuccess(cook.get<Page<Shift>>(`/shifts?${query}`));
  const shiftId = items.find(({ status }) => status === 'rostered')?.id;

  await requireSuccess(
    cook.post('/absences', {
      id: randomUUID(),
      shiftId,
      employeeId: cook.id,
      reason: 'sick',
      note: 'Sprained my wrist. The doctor says no lifting for a few days.',
    }),
  );
  await requireSuccess(getAccount(WEEKDAY_COOK_EXTERNAL_ID).post('/shift-requests', { shiftId }));
}
