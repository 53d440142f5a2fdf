import { describe, expect, test } from 'vitest';

import { listItems } from '../support/listItems';
import { listMessages } from '../support/messageRequests';
import { release1Fixtures } from '../support/release1';

const it = test.extend(release1Fixtures);

describe('the records in a release 1 database', () => {
  it('include the staff of only the manager’s business', async ({ grace }) => {
    const staff = await listItems(grace, '/staff');

    expect(staff.map((member) => `${member.externalId} ${member.firstName}`).sort()).toEqual([
      '1001 Priya',
      '1002 Tom',
      '1003 Grace',
      '1004 Jun',
    ]);
  });

  it('include a former employee', async ({ grace }) => {
    expect(await listItems(grace, '/staff?search=Rossi')).toMatchObject([
      { externalId: '1005', employmentEndDate: '2027-03-03' },
    ]);
  });

  it('include decided detail changes', async ({ priya }) => {
    expect(await listItems(priya, '/detail-changes')).toMatchObject([
      { fields: { lastName: 'Nair-Shah' }, status: 'rejected', reason: 'Bring the certificate' },
      { fields: { address: '2 New St' }, status: 'accepted' },
    ]);
  });

  it('change when payroll accepts the pending detail change', async ({ tom, connector }) => {
    const [{ id }] = await listItems(tom, '/detail-changes');

    await connector.post(`/connector/detail-changes/${id}/decision`, { status: 'accepted' });

    expect(await tom.get('/me')).toMatchObject({ body: { phone: '+61491570158' } });
  });

  it('include the pay slips', async ({ priya }) => {
    expect(await listItems(priya, '/payslips')).toMatchObject([
      { payDate: '2027-03-08', gross: '472.00', net: '450.00' },
      { payDate: '2027-03-01', gross: '960.00', net: '825.00', retirement: '115.20' },
    ]);
  });

  it('include an amended pay slip', async ({ tom }) => {
    expect(await listItems(tom, '/payslips')).toMatchObject([
      { net: '230.00', amendedAt: '2027-03-07T20:05:00.000Z' },
    ]);
  });

  it('exclude a voided pay slip', async ({ grace }) => {
    expect(await listItems(grace, '/payslips')).toEqual([]);
  });

  it('include the leave balances', async ({ tom }) => {
    expect(await listItems(tom, '/leave-balances')).toMatchObject([
      { type: 'Annual leave', hours: '-7.60' },
    ]);
  });

  it('include read and unread messages', async ({ priya }) => {
    expect(await listMessages(priya)).toMatchObject([
      { body: 'Yes, it’s 10 am now ☕', readAt: null },
      { body: 'Can I start later on Friday?', readAt: expect.any(String) },
    ]);
  });

  it('include the manager’s message threads', async ({ grace }) => {
    expect(await listItems(grace, '/message-threads')).toMatchObject([
      { employee: { firstName: 'Priya' }, unreadCount: 0 },
    ]);
  });

  it('include undelivered notifications', async ({ priya }) => {
    const notifications = await listItems(priya, '/notifications');

    expect(notifications.map(({ title }) => title)).toContain('Shift covered');
  });

  it('include the notification settings', async ({ tom }) => {
    expect(await tom.get('/me/notification-settings')).toMatchObject({
      body: { available_shift: false, roster_change: true },
    });
  });
});
