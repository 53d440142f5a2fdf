import { randomUUID } from 'node:crypto';

import type { Page } from '@shiftlark/domain/schemas/common';
import type { LeaveBlock, PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest, LeaveRequestFields } from '@shiftlark/domain/schemas/leaveRequest';
import type { Shift } from '@shiftlark/domain/schemas/shift';

import type { EmployeeAccount } from '../harness/accounts';
import { requireSuccess } from '../harness/apiClient';
import { getWeekdayDate } from './regularShifts';
import type { SeedContext } from './SeedContext';
import { EMPLOYEE_EXTERNAL_ID } from './staff';

const WEEKEND_EMPLOYEE_EXTERNAL_ID = '1011';

async function seedLeaveRequests({ business, getAccount, today }: SeedContext): Promise<void> {
  const requestLeave = (fields: Partial<LeaveRequestFields>): Promise<LeaveRequest> =>
    requireSuccess(
      getAccount(EMPLOYEE_EXTERNAL_ID).post<LeaveRequest>('/leave-requests', {
        id: randomUUID(),
        ...fields,
      }),
    );

  await requestLeave({
    kind: 'leave',
    type: 'Annual leave',
    start: getWeekdayDate(today, 3, 'Thu'),
    end: getWeekdayDate(today, 3, 'Fri'),
    note: 'My sister’s wedding in Hobart.',
  });
  const { id } = await requestLeave({
    kind: 'unavailable',
    type: 'Driving lesson',
    start: getWeekdayDate(today, 3, 'Tue'),
    end: getWeekdayDate(today, 3, 'Tue'),
    startTime: '08:00',
    endTime: '11:00',
  });
  await requireSuccess(
    business.connector.post(`/connector/leave-requests/${id}/decision`, {
      status: 'declined',
      reason: 'We may need you for stocktake. The afternoon would be fine.',
    }),
  );
}

async function seedLeaveEnding({ business, getAccount, today }: SeedContext): Promise<void> {
  const employee = getAccount(WEEKEND_EMPLOYEE_EXTERNAL_ID);
  const start = getWeekdayDate(today, 3, 'Tue');
  const block: PublishedLeaveBlock = {
    employeeExternalId: WEEKEND_EMPLOYEE_EXTERNAL_ID,
    kind: 'unavailable',
    type: 'Coaching',
    start,
    end: getWeekdayDate(today, 14, 'Thu'),
    weekdays: ['tue', 'thu'],
    startTime: '13:00',
    endTime: '18:00',
  };
  await requireSuccess(business.connector.put('/connector/leave-blocks', { leaveBlocks: [block] }));
  const { items } = await requireSuccess(
    employee.get<Page<LeaveBlock>>(`/leave-blocks?from=${start}&to=${start}`),
  );
  const availableFrom = getWeekdayDate(today, 6, 'Tue');
  await requireSuccess(employee.post(`/leave-blocks/${items[0]?.id}/ending`, { availableFrom }));
}

async function offerShift(employee: EmployeeAccount, date: string): Promise<Shift> {
  const { items } = await requireSuccess(
    employee.get<Page<Shift>>(`/shifts?from=${date}&to=${date}`),
  );
  return requireSuccess(employee.post<Shift>(`/shifts/${items[0]?.id}/cover-offer`));
}

async function seedCoverOffers({ getAccount, today }: SeedContext): Promise<void> {
  await offerShift(getAccount(WEEKEND_EMPLOYEE_EXTERNAL_ID), getWeekdayDate(today, 2, 'Sun'));
  const shift = await offerShift(getAccount(EMPLOYEE_EXTERNAL_ID), getWeekdayDate(today, 3, 'Mon'));
  await requireSuccess(
    getAccount(WEEKEND_EMPLOYEE_EXTERNAL_ID).post('/shift-requests', { shiftId: shift.id }),
  );
}

export async function seedRosterRequests(context: SeedContext): Promise<void> {
  await seedLeaveRequests(context);
  await seedLeaveEnding(context);
  await seedCoverOffers(context);
}
