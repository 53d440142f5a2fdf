import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { beforeEach, describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import {
  acknowledgeChange,
  buildPublishedShift,
  listShifts,
  listUpcomingShifts,
  publishShifts,
  publishUpcomingShift,
  toUpcomingInstant,
} from '../support/rosterRequests';

beforeEach(async ({ connector, employee }) => {
  await publishUpcomingShift(connector, employee);
});

function listChangedShifts(employee) {
  return listItems(employee, '/changed-shifts');
}

describe('a new shift', () => {
  it('is marked as added', async ({ employee }) => {
    expect(await listChangedShifts(employee)).toMatchObject([
      { unacknowledgedChange: { previous: null } },
    ]);
  });

  it('is not marked when it has already ended', async ({ connector, colleague }) => {
    await publishShifts(connector, [buildPublishedShift(colleague, { externalId: 'S2' })]);

    expect(await listChangedShifts(colleague)).toEqual([]);
  });

  it('shows its first times when it changes before an acknowledgement', async ({
    connector,
    employee,
  }) => {
    await publishUpcomingShift(connector, employee, { start: toUpcomingInstant('07:00') });

    expect(await listChangedShifts(employee)).toMatchObject([
      { unacknowledgedChange: { previous: { start: '2027-03-10T22:00:00.000Z' } } },
    ]);
  });
});

describe('POST /roster-changes/acknowledgement', () => {
  async function listChangeIds(employee) {
    return (await listChangedShifts(employee)).map((shift) => shift.unacknowledgedChange.id);
  }

  it('clears every listed change', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { externalId: 'S2' });
    const changeIds = await listChangeIds(employee);

    await employee.post('/roster-changes/acknowledgement', { changeIds });

    expect(await listChangeIds(employee)).toEqual([]);
  });

  it("ignores a colleague's change", async ({ employee, colleague }) => {
    const changeIds = await listChangeIds(employee);

    await colleague.post('/roster-changes/acknowledgement', { changeIds });

    expect(await listChangeIds(employee)).toHaveLength(1);
  });
});

describe('a changed shift', () => {
  beforeEach(async ({ employee }) => {
    const [newShift] = await listChangedShifts(employee);
    await requireSuccess(acknowledgeChange(employee, newShift));
  });

  it('keeps the acknowledged values through two changes', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { role: 'Floor' });

    await publishUpcomingShift(connector, employee, { role: 'Bar' });

    expect(await listChangedShifts(employee)).toMatchObject([
      { role: 'Bar', changedAt: TEST_NOW, unacknowledgedChange: { previous: { role: 'Barista' } } },
    ]);
  });

  it('leaves the list when it is acknowledged', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { role: 'Floor' });
    const [shift] = await listChangedShifts(employee);

    await acknowledgeChange(employee, shift);

    expect(await listChangedShifts(employee)).toEqual([]);
  });

  it('compares a later change with the acknowledged values', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { role: 'Floor' });
    const [shift] = await listChangedShifts(employee);
    await acknowledgeChange(employee, shift);

    await publishUpcomingShift(connector, employee, { role: 'Bar' });

    expect(await listChangedShifts(employee)).toMatchObject([
      { unacknowledgedChange: { previous: { role: 'Floor' } } },
    ]);
  });

  it('ignores the acknowledgement of an earlier change', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { role: 'Floor' });
    const [staleShift] = await listChangedShifts(employee);
    await publishUpcomingShift(connector, employee, { role: 'Bar' });

    await acknowledgeChange(employee, staleShift);

    expect(await listChangedShifts(employee)).toMatchObject([{ role: 'Bar' }]);
  });

  it('leaves the list when it is changed back', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { role: 'Floor' });

    await publishUpcomingShift(connector, employee, { role: 'Barista' });

    expect(await listChangedShifts(employee)).toEqual([]);
  });
});

describe('a reassigned shift', () => {
  it('reads as cancelled, with its old values, for the employee who lost it', async ({
    connector,
    employee,
    colleague,
  }) => {
    await publishUpcomingShift(connector, colleague, {
      start: toTestInstant('09:00', '2027-03-12'),
      end: toTestInstant('17:00', '2027-03-12'),
      notes: 'For Tom',
    });

    expect(await listUpcomingShifts(employee)).toMatchObject([
      {
        status: 'cancelled',
        employeeId: employee.id,
        notes: '',
        unacknowledgedChange: { previous: { isCancelled: false } },
      },
    ]);
    expect(await listShifts(employee, '2027-03-12')).toEqual([]);
  });

  it('has no previous values for the employee who got it', async ({ connector, colleague }) => {
    await publishUpcomingShift(connector, colleague);

    expect(await listChangedShifts(colleague)).toMatchObject([
      { status: 'rostered', unacknowledgedChange: { previous: null } },
    ]);
  });

  it('shows once when it is given back', async ({ connector, employee, colleague }) => {
    await publishUpcomingShift(connector, colleague);

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'rostered' }]);
    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('GET /shifts/:id', () => {
  it("returns the caller's shift", async ({ employee }) => {
    const [shift] = await listUpcomingShifts(employee);

    expect((await employee.get(`/shifts/${shift.id}`)).body).toEqual(shift);
  });
});
