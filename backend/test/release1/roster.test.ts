import { toWallClock } from '@shiftlark/domain/businessDate';
import { TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect, test } from 'vitest';

import { listLeaveBlocks, listLeaveRequests } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { release1Fixtures } from '../support/release1';
import { listShifts, sendManagerDecision } from '../support/rosterRequests';

const it = test.extend(release1Fixtures);
const LEAVE_RANGE = { from: '2027-03-01', to: '2027-06-30' };

function formatStart({ start }) {
  const { date, time } = toWallClock(start, TEST_TIMEZONE);
  return `${date} ${time}`;
}

function formatShift(shift) {
  return `${formatStart(shift)} ${shift.location} ${shift.status}`;
}

describe('the roster in a release 1 database', () => {
  it('has an employee’s published, requested, covered and posted shifts', async ({ priya }) => {
    const shifts = await listShifts(priya, '2027-03-10', '2027-03-21');

    expect(shifts.map(formatShift)).toEqual([
      '2027-03-10 14:00 Harbour St rostered',
      '2027-03-11 09:00 Harbour St cancelled',
      '2027-03-12 10:00 Harbour St rostered',
      '2027-03-13 09:00 Harbour St rostered',
      '2027-03-14 09:00 Harbour St rostered',
      '2027-03-15 10:00 The Wharf rostered',
      '2027-03-17 11:00 The Wharf rostered',
    ]);
  });

  it('has an approved cover', async ({ priya, tom }) => {
    expect(await listShifts(priya, '2027-03-11')).toMatchObject([{ isCovered: true }]);
    expect(await listShifts(tom, '2027-03-11')).toMatchObject([{ status: 'rostered' }]);
  });

  it('has the available and offered shifts', async ({ grace }) => {
    const shifts = await listItems(grace, '/shifts?available=true&from=2027-03-11&to=2027-03-21');

    expect(shifts.map(formatStart)).toEqual([
      '2027-03-13 09:00',
      '2027-03-13 18:00',
      '2027-03-16 11:00',
      '2027-03-20 11:00',
    ]);
  });

  it('has an unacknowledged shift change', async ({ priya }) => {
    const [shift] = await listShifts(priya, '2027-03-12');

    expect(formatStart(shift.unacknowledgedChange.previous)).toBe('2027-03-12 09:00');
  });

  it('has the posted shifts that no published shift has replaced', async ({ grace }) => {
    const shifts = await listItems(grace, '/posted-shifts');

    expect(shifts.map(formatShift)).toEqual([
      '2027-03-16 11:00 Harbour St requested',
      '2027-03-17 11:00 The Wharf rostered',
      '2027-03-20 11:00 The Wharf available',
    ]);
  });

  it('has shift requests in every status', async ({ priya, tom }) => {
    const requests = [
      ...(await listItems(priya, '/shift-requests')),
      ...(await listItems(tom, '/shift-requests')),
    ];

    expect(requests.map(({ shift, status }) => `${formatStart(shift)} ${status}`).sort()).toEqual([
      '2027-03-11 09:00 approved',
      '2027-03-13 09:00 pending',
      '2027-03-13 18:00 approved',
      '2027-03-13 18:00 withdrawn',
      '2027-03-14 09:00 approved',
      '2027-03-14 09:00 declined',
      '2027-03-15 10:00 approved',
      '2027-03-16 11:00 pending',
      '2027-03-17 11:00 approved',
      '2027-03-19 11:00 approved',
    ]);
  });

  it('lets a manager approve the pending request for a posted shift', async ({ grace, tom }) => {
    const [{ requests }] = await listItems(grace, '/posted-shifts');

    await sendManagerDecision(grace, requests[0], 'approved');

    expect(await listShifts(tom, '2027-03-16')).toMatchObject([{ status: 'rostered' }]);
  });

  it('has published and approved leave, without the cancelled block', async ({ priya }) => {
    expect(await listLeaveBlocks(priya, LEAVE_RANGE)).toMatchObject([
      { type: 'Annual leave', start: '2027-04-12', end: '2027-04-16' },
      { type: 'Annual leave', start: '2027-05-10', end: '2027-05-11' },
    ]);
  });

  it('has one block for leave that was approved and then published', async ({ tom }) => {
    expect(await listLeaveBlocks(tom, LEAVE_RANGE)).toMatchObject([
      { type: 'Study', start: '2027-03-22', startTime: '08:00', endTime: '12:30' },
      { type: 'Annual leave', start: '2027-04-19' },
      { type: 'Unpaid leave', start: '2027-05-03' },
    ]);
  });

  it('has leave requests in every status', async ({ priya }) => {
    expect(await listLeaveRequests(priya)).toMatchObject([
      { start: '2027-05-10', status: 'approved', note: 'Family wedding' },
      { start: '2027-05-17', status: 'declined', reason: 'Stocktake week' },
      { start: '2027-05-24', status: 'withdrawn' },
      { start: '2027-05-28', status: 'pending', startTime: '13:00' },
    ]);
  });

  it('has the work sites', async ({ priya }) => {
    expect(await listItems(priya, '/work-sites')).toMatchObject([
      { location: 'Harbour St', lat: -33.8587, lng: 151.2086, radiusM: 60 },
      { location: 'The Wharf', lat: -33.8561, lng: 151.2052, radiusM: 60 },
    ]);
  });
});
