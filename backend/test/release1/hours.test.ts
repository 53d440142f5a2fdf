import { describe, expect, test } from 'vitest';

import { listClockEvents, listTimesheets } from '../support/clockRequests';
import {
  listReviewItems,
  postCorrectionDecision,
  submitCorrection,
} from '../support/correctionRequests';
import { exportRecords, pullBatch } from '../support/exportRequests';
import { listItems } from '../support/listItems';
import { release1Fixtures } from '../support/release1';

const it = test.extend(release1Fixtures);

function listCorrections(employee) {
  return listItems(employee, '/timesheet-corrections?from=2027-03-01&to=2027-03-10');
}

describe('the hours in a release 1 database', () => {
  it('include each clock event with its position and work site', async ({ priya }) => {
    const position = { lat: -33.8587, lng: 151.2086, workSite: { location: 'Harbour St' } };

    expect(await listClockEvents(priya, '2027-03-01')).toMatchObject([
      { kind: 'shift_on', at: '2027-02-28T22:00:00.000Z', ...position },
      { kind: 'shift_off', at: '2027-03-01T06:00:00.000Z', ...position },
      { kind: 'auto_break', durationMinutes: 30 },
    ]);
  });

  it('include a rejected clock event', async ({ tom }) => {
    expect(await listItems(tom, '/clock-events/rejected')).toMatchObject([
      { date: '2027-03-09', kind: 'shift_off', rejectionReason: 'invalid_order' },
    ]);
  });

  it('include corrected, blocked and open timesheets', async ({ priya }) => {
    expect(await listTimesheets(priya, '2027-03-01', '2027-03-10')).toMatchObject([
      { date: '2027-03-01', workedMinutes: 420, status: 'closed', needsReview: false },
      { date: '2027-03-02', workedMinutes: 495, status: 'closed', needsReview: false },
      { date: '2027-03-08', workedMinutes: 450, status: 'closed', needsReview: false },
      { date: '2027-03-09', workedMinutes: 450, status: 'closed', needsReview: true },
      { date: '2027-03-10', workedMinutes: 0, status: 'open', needsReview: false },
    ]);
  });

  it('include an exported overnight timesheet', async ({ tom }) => {
    expect(await listTimesheets(tom, '2027-03-01')).toMatchObject([
      { workedMinutes: 450, isDefaultBreak: true, status: 'exported' },
    ]);
  });

  it("include the times of an unexported day's break", async ({ tom }) => {
    expect(await listTimesheets(tom, '2027-03-08')).toMatchObject([
      {
        workPeriods: [
          {
            breaks: [
              { start: '2027-03-08T01:00:00.000Z', end: '2027-03-08T01:15:00.000Z', isPaid: false },
            ],
          },
          { breaks: [] },
        ],
      },
    ]);
  });

  it('stay exported when the next date is corrected', async ({ tom }) => {
    await submitCorrection(tom, { date: '2027-03-02', times: [['12:00', '13:00']] });

    expect(await listTimesheets(tom, '2027-03-01')).toMatchObject([
      { workedMinutes: 450, status: 'exported', needsReview: false },
    ]);
  });

  it('include corrections in every status', async ({ priya }) => {
    expect(await listCorrections(priya)).toMatchObject([
      { date: '2027-03-01', status: 'approved', decidedByName: 'Grace Chen' },
      { date: '2027-03-08', status: 'declined', decisionReason: 'We opened at nine' },
      { date: '2027-03-09', status: 'withdrawn', reason: 'I stayed late' },
      { date: '2027-03-09', status: 'pending', reason: 'I worked through my break' },
      { date: '2027-03-02', status: 'approved', reason: 'Stayed for the delivery' },
    ]);
  });

  it('include the review items', async ({ grace }) => {
    const items = await listReviewItems(grace);

    expect(items.map((item) => `${item.firstName} ${item.date} ${item.reasons}`).sort()).toEqual([
      'Grace 2027-03-09 mocked_location',
      'Priya 2027-03-09 pending_correction',
      'Tom 2027-03-08 off_site',
      'Tom 2027-03-09 rejected_event',
    ]);
  });

  it('change when a manager approves the pending correction', async ({ priya, grace }) => {
    const corrections = await listCorrections(priya);
    const pendingCorrection = corrections.find(({ status }) => status === 'pending');

    await postCorrectionDecision(grace, pendingCorrection);

    expect(await listTimesheets(priya, '2027-03-09')).toMatchObject([
      { workedMinutes: 480, needsReview: false },
    ]);
  });
});

describe('an export from a release 1 database', () => {
  it('starts with the unacknowledged batch', async ({ connector }) => {
    expect(await pullBatch(connector)).toMatchObject({
      id: '71205bc5-5af5-4add-b0a5-4bddb99b6317',
    });
  });

  it('holds only the minutes that no acknowledged batch held', async ({ connector }) => {
    const timesheets = await exportRecords(connector, 'timesheets', '2027-03-10');

    expect(
      timesheets.map((row) => [row.firstName, row.date, row.revision, row.deltaMinutes]).sort(),
    ).toEqual([
      ['Grace', '2027-03-03', 1, 450],
      ['Grace', '2027-03-09', 1, 360],
      ['Priya', '2027-03-01', 2, -30],
      ['Priya', '2027-03-02', 2, 60],
      ['Priya', '2027-03-08', 1, 450],
      ['Tom', '2027-03-08', 1, 465],
    ]);
  });

  it('holds only the posted shift that no batch held', async ({ connector }) => {
    expect(await exportRecords(connector, 'postedShifts')).toMatchObject([
      { start: '2027-03-20T00:00:00.000Z', location: 'The Wharf' },
    ]);
  });
});
