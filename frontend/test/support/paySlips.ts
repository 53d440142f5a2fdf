import { randomUUID } from 'node:crypto';

import { paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';

/** The schema fills in the optional fields of each line. */
export function buildPaySlip(overrides = {}) {
  return paySlipSchema.parse({
    id: randomUUID(),
    employeeId: TEST_EMPLOYEE_ID,
    payRunExternalId: 'R1',
    periodStart: '2027-02-15',
    periodEnd: '2027-02-28',
    payDate: '2027-03-03',
    gross: '1980.00',
    tax: '264.00',
    deductions: '20.00',
    net: '1696.00',
    retirement: '237.60',
    lines: [
      { label: 'Ordinary hours', units: '56', rate: '30.00', amount: '1680.00' },
      { label: 'Saturday', units: '8', rate: '37.50', amount: '300.00' },
      { category: 'deduction', label: 'Union fees', amount: '20.00' },
      { category: 'retirement', label: 'Banksia Super Fund', amount: '237.60' },
    ],
    yearToDate: {},
    bankLast4: '4821',
    amendedAt: null,
    ...overrides,
  });
}

export function buildLeaveBalance(hours) {
  return { employeeId: TEST_EMPLOYEE_ID, type: 'Annual leave', hours, asOf: '2027-02-28' };
}
