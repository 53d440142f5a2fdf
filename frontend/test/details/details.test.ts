import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  fillField,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setValue,
} from '../support/actions';
import { buildDetailChange } from '../support/detailChanges';
import { renderSignedInApp, restartOffline } from '../support/testPhone';

const REJECTION = {
  status: 'rejected',
  reason: 'That number is disconnected',
  decidedAt: toTestInstant('08:30'),
};

async function renderMyDetails(detailChanges = [], profileOverrides = {}) {
  const phone = await renderSignedInApp(profileOverrides);
  phone.server.setItems('/detail-changes', detailChanges);
  phone.server.setHandler('POST /detail-changes', ({ body }) => buildDetailChange(body));
  await selectAccountMenuItem('My details');
  return phone;
}

async function renderEditForm() {
  const phone = await renderMyDetails();
  await pressButton('Edit details');
  return phone;
}

function listPostedFields(server) {
  return server.listRequests('POST /detail-changes').map((request) => request.body.fields);
}

describe('My details', () => {
  it('shows a local number in national form and an overseas one with its code', async () => {
    await renderMyDetails([], { emergencyPhone: '+64211234567' });

    expect(screen.getByText('0491 570 156')).toBeOnTheScreen();
    expect(screen.getByText('+64 21 123 4567')).toBeOnTheScreen();
  });

  it('shows the old and new values of a pending change', async () => {
    await renderMyDetails([buildDetailChange()]);

    expect(screen.getByLabelText('Phone: from 0491 570 156 to 0412 345 678')).toBeOnTheScreen();
  });

  it('disables editing while a change is pending', async () => {
    await renderMyDetails([buildDetailChange()]);

    expect(getButton('Edit details')).toBeDisabled();
  });

  it('enables editing after a pending change is withdrawn', async () => {
    const change = buildDetailChange();
    const withdrawnChange = { ...change, status: 'withdrawn' };
    const { server } = await renderMyDetails([change]);
    server.setHandler(`POST /detail-changes/${change.id}/withdrawal`, () => {
      server.setItems('/detail-changes', [withdrawnChange]);
      return withdrawnChange;
    });

    await pressButton('Withdraw change');
    await pressButton('Withdraw');

    expect(screen.queryByText('Change pending')).not.toBeOnTheScreen();
    expect(getButton('Edit details')).toBeEnabled();
  });

  it('shows the reason for a rejection', async () => {
    await renderMyDetails([buildDetailChange(REJECTION)]);

    expect(screen.getByText('That number is disconnected')).toBeOnTheScreen();
  });

  it('shows a rejected value as requested, and not as replacing the current one', async () => {
    await renderMyDetails([buildDetailChange(REJECTION)]);

    expect(screen.getByText('You asked for 0412 345 678')).toBeOnTheScreen();
    expect(screen.getByText('0491 570 156')).not.toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('hides a dismissed rejection, also after a restart', async () => {
    const phone = await renderMyDetails([buildDetailChange(REJECTION)]);

    await pressButton('Dismiss');
    await restartOffline(phone);
    await selectAccountMenuItem('My details');

    expect(screen.queryByText('Change not accepted')).not.toBeOnTheScreen();
  });

  it('reopens the form with the rejected values', async () => {
    await renderMyDetails([buildDetailChange(REJECTION)]);

    await pressButton('Edit and send again');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0412 345 678');
  });
});

describe('the edit form', () => {
  it('sends only the changed fields', async () => {
    const { server } = await renderEditForm();
    await fillField('Phone', '0412 345 678');
    await fillField('Address', '');

    await pressButton('Save');

    expect(listPostedFields(server)).toEqual([{ phone: '+61412345678', address: null }]);
  });

  it('sends nothing while the e-mail address is invalid', async () => {
    const { server } = await renderEditForm();
    await fillField('E-mail', 'priya@');

    await pressButton('Save');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(listPostedFields(server)).toEqual([]);
  });

  it('sends nothing for the same number in another format', async () => {
    const { server } = await renderEditForm();
    await fillField('Phone', '+61 491 570 156');

    await pressButton('Save');

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(listPostedFields(server)).toEqual([]);
  });

  it('does not revert a field that the employer changed while it was open', async () => {
    const { profile, server, services } = await renderEditForm();
    await setValue(services.isForeground, false);
    profile.address = '2 New St';
    await setValue(services.isForeground, true);
    await fillField('Last name', 'Shah');

    await pressButton('Save');

    expect(listPostedFields(server)).toEqual([{ lastName: 'Shah' }]);
  });

  it('keeps the input when the save fails', async () => {
    const { services } = await renderEditForm();
    await fillField('Last name', 'Shah');
    await setValue(services.isOnline, false);

    await pressButton('Save');

    expect(screen.getByText(/^Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Shah');
  });

  it('explains that another change is pending', async () => {
    const { server } = await renderEditForm();
    server.setHandler('POST /detail-changes', () =>
      buildErrorResponse(409, 'detail_change_pending'),
    );
    await fillField('Last name', 'Shah');

    await pressButton('Save');

    expect(screen.getByText(/already has a change from you/)).toBeOnTheScreen();
  });
});
