import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { openOwnThread, renderAppWithMessages, renderOwnThread } from '../support/messagePhone';
import { renderPaySlip } from '../support/payPhone';
import { buildPaySlip } from '../support/paySlips';
import { dropNextResponse, restartApp } from '../support/testPhone';

async function sendMessage(body = 'Running late') {
  await fillField('Message', body);
  await pressButton('Send');
}

describe('sending a message', () => {
  it('shows the sending status until the server responds', async () => {
    const { server } = await renderOwnThread();
    server.interceptOnce('POST /messages', () => new Promise(() => undefined));

    await sendMessage();

    expect(screen.getByText('Running late')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('sends one message for a double tap', async () => {
    const { serverMessages } = await renderOwnThread();
    await fillField('Message', 'Running late');

    fireEvent.press(getButton('Send'));
    await pressButton('Send');

    expect(serverMessages).toHaveLength(1);
  });

  it('creates no duplicate when Retry follows a lost response', async () => {
    const { server, serverMessages } = await renderOwnThread();
    dropNextResponse(server, 'POST /messages');
    await sendMessage();

    await pressButton('Retry sending');

    expect(serverMessages).toHaveLength(1);
    expect(screen.getAllByText('Running late')).toHaveLength(1);
    expect(screen.getByText('9:00 am · Sent')).toBeOnTheScreen();
  });

  it('shows the sent message when the refetch fails', async () => {
    const { server } = await renderOwnThread();
    server.setHandler('GET /messages', () => buildErrorResponse(503, 'database_unavailable'));

    await sendMessage();

    expect(screen.getByText('9:00 am · Sent')).toBeOnTheScreen();
  });

  it('keeps an unsent message across a restart', async () => {
    const phone = await renderOwnThread();
    await setValue(phone.services.isOnline, false);
    await sendMessage();

    await restartApp(phone);
    await openTab('Messages');
    await pressButton('View');

    expect(screen.getByText('Running late')).toBeOnTheScreen();
    expect(getButton('Retry sending')).toBeOnTheScreen();
  });

  it('sends queued messages in order on reconnecting', async () => {
    const { services, serverMessages } = await renderOwnThread();
    await setValue(services.isOnline, false);
    await sendMessage('First');
    await sendMessage('Second');

    await setValue(services.isOnline, true);

    expect(serverMessages).toMatchObject([{ body: 'Second' }, { body: 'First' }]);
  });

  it.each([
    ['fails', () => buildErrorResponse(503, 'unavailable')],
    ['gets no response', () => new Promise(() => undefined)],
  ])('is not blocked by a clock sync that %s', async (_outcome, handleClockEvents) => {
    const { server, serverMessages } = await renderAppWithMessages();
    server.setHandler('POST /clock-events', handleClockEvents);
    await pressButton('Clock on');
    await openOwnThread();

    await sendMessage();

    expect(serverMessages).toMatchObject([{ body: 'Running late' }]);
  });

  it('is not blocked by a rejected message', async () => {
    const { server, serverMessages } = await renderOwnThread();
    server.interceptOnce('POST /messages', () => buildErrorResponse(404, 'not_found'));
    await sendMessage('First');

    await sendMessage('Second');

    expect(screen.getByText('Couldn’t be delivered')).toBeOnTheScreen();
    expect(serverMessages).toMatchObject([{ body: 'Second' }]);
  });
});

describe('deleting an unsent message', () => {
  async function queueMessageOffline() {
    const phone = await renderOwnThread();
    await setValue(phone.services.isOnline, false);
    await sendMessage();
    return phone;
  }

  async function deleteMessage() {
    await pressButton('Delete');
    await pressButton('Delete message');
  }

  it('cancels a message that was queued offline, without a warning', async () => {
    const { services, serverMessages } = await queueMessageOffline();

    await deleteMessage();
    await setValue(services.isOnline, true);

    expect(serverMessages).toEqual([]);
    expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
  });

  it('warns when its response was lost', async () => {
    const { server } = await renderOwnThread();
    dropNextResponse(server, 'POST /messages');
    await sendMessage();

    await deleteMessage();

    expect(screen.getByText(/may already have been delivered/)).toBeOnTheScreen();
  });

  it('warns when it was sent during the confirmation', async () => {
    const { services } = await queueMessageOffline();
    await pressButton('Delete');
    await setValue(services.isOnline, true);

    await pressButton('Delete message');

    expect(screen.getByText('Not deleted: that message has already been sent.')).toBeOnTheScreen();
  });

  it('closes the keyboard, which would cover the confirmation', async () => {
    await queueMessageOffline();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Delete');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('the compose box', () => {
  it('allows 1,000 emoji', async () => {
    await renderOwnThread();

    await fillField('Message', '😀'.repeat(1000));

    expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  it('blocks 1,001 emoji', async () => {
    await renderOwnThread();

    await fillField('Message', '😀'.repeat(1001));

    expect(screen.getByText('1 character too many')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('appends the prefill to a saved draft', async () => {
    const { server } = await renderOwnThread();
    server.setItems('/payslips', [buildPaySlip()]);
    await fillField('Message', 'Hi Grace');
    await pressButton('Back');
    await openTab('Pay');
    await pressButton(/15 – 28 February/);

    await pressButton('Message management');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Hi Grace\nAbout my pay slip for 15 – 28 February: ',
    );
  });

  it('keeps typed text across a restart', async () => {
    const phone = await renderOwnThread();
    await fillField('Message', 'About Friday');
    await waitForCacheWrite();

    await restartApp(phone);
    await openOwnThread();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About Friday');
  });
});

describe('a prefilled compose box', () => {
  async function renderPrefilledThread() {
    await renderPaySlip();
    await pressButton('Message management');
  }

  it('disables Send for the bare prefill', async () => {
    await renderPrefilledThread();

    expect(getButton('Send')).toBeDisabled();
  });

  it('enables Send once text follows the prefill', async () => {
    await renderPrefilledThread();

    await fillField('Message', 'About my pay slip for 15 – 28 February: Saturday is missing');

    expect(getButton('Send')).toBeEnabled();
  });
});
