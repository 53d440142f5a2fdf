import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { listClockEvents, listTimesheets, syncClockEvents } from '../support/clockRequests';
import { it } from '../support/fixtures';

async function syncOneByOne(employee, events) {
  for (const event of events) await syncClockEvents(employee, [event]);
}

describe('timesheets after POST /clock-events', () => {
  it('deducts the default break at shift_off', async ({ employee }) => {
    await syncOneByOne(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 450, breakMinutes: 30, isDefaultBreak: true, status: 'closed' },
    ]);
  });

  it('records one auto_break for a split shift', async ({ employee }) => {
    await syncOneByOne(employee, [
      ...buildWorkPeriod({ start: '07:00', end: '11:00' }),
      ...buildWorkPeriod({ start: '16:00', end: '20:00' }),
    ]);

    const events = await listClockEvents(employee);

    expect(events.filter((event) => event.kind === 'auto_break')).toMatchObject([
      { durationMinutes: 30 },
    ]);
  });

  it('replaces the auto_break with a break in a later work period', async ({ employee }) => {
    await syncOneByOne(employee, [
      ...buildWorkPeriod({ start: '07:00', end: '11:00' }),
      ...buildWorkPeriod({ start: '16:00', end: '20:00', breaks: [['18:00', '18:20']] }),
    ]);

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 460, breakMinutes: 20 },
    ]);
  });

  it("applies the business's threshold", async ({ connector, employee }) => {
    await connector.patch('/connector/business', { defaultBreakThresholdMinutes: 300 });

    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '13:00' }));

    expect(await listTimesheets(employee)).toMatchObject([{ workedMinutes: 240, breakMinutes: 0 }]);
  });

  it('keeps the deducted minutes after the default changes', async ({ business, employee }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '07:00', end: '11:00' }));
    await publishTestEmployee(business, {
      externalId: employee.externalId,
      defaultBreakMinutes: 60,
    });

    await syncClockEvents(employee, buildWorkPeriod({ start: '16:00', end: '20:00' }));

    expect(await listTimesheets(employee)).toMatchObject([{ breakMinutes: 30 }]);
  });

  it('dates an overnight work period by its shift_on', async ({ api, employee }) => {
    api.setCurrentTime('2027-04-05T00:00:00Z');

    await syncOneByOne(
      employee,
      buildWorkPeriod({ date: '2027-04-03', start: '22:00', end: '06:00' }),
    );

    expect(await listTimesheets(employee, '2027-04-01', '2027-04-07')).toMatchObject([
      { date: '2027-04-03', workedMinutes: 510 },
    ]);
  });

  it('creates no timesheet for a date with only rejected events', async ({ employee }) => {
    const [, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });

    await syncClockEvents(employee, [shiftOff]);

    expect(await listTimesheets(employee)).toEqual([]);
  });
});
