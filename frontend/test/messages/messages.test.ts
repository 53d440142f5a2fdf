import { randomUUID } from 'node:crypto';

import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildErrorResponse, buildPage } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  getButton,
  openTab,
  pressButton,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { addMessageRoutes, buildMessage } from '../support/messageRoutes';
import { buildPaySlip } from '../support/paySlips';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { createSignedInPhone, dropNextResponse, renderApp, restartApp } from '../support/testPhone';

async function openOwnThread() {
  await openTab('Messages');
  await pressButton('New message');
}

async function renderAppWithMessages(serverMessages = []) {
  const phone = { ...(await createSignedInPhone()), serverMessages };
  addMessageRoutes(phone.server, serverMessages);
  await renderApp(phone);
  return phone;
}

async function renderOwnThread(serverMessages = []) {
  const phone = await renderAppWithMessages(serverMessages);
  await openOwnThread();
  return phone;
}

async function renderThreadWithManagers(firstNames) {
  const { server } = await renderAppWithMessages();
  server.setHandler('GET /messages/recipient-count', () => ({
    recipientCount: firstNames.length,
    recipients: firstNames.map((firstName) => ({ firstName, lastName: 'Lee' })),
  }));
  await openOwnThread();
}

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
    const paySlip = buildPaySlip();
    server.setItems('/payslips', [paySlip]);
    server.setHandler(`GET /payslips/${paySlip.id}`, () => paySlip);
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

describe('receiving a message', () => {
  it('updates the open thread without a notification', async () => {
    const { serverMessages } = await renderOwnThread();

    serverMessages.unshift(buildMessage());
    await advanceTime(3000);

    expect(screen.getByText('See you at nine')).toBeOnTheScreen();
  });

  it('shows the tab badge without a notification', async () => {
    const { serverMessages } = await renderAppWithMessages();

    serverMessages.unshift(buildMessage());
    await advanceTime(10_000);

    expect(screen.getByLabelText('Messages, 1 new')).toBeOnTheScreen();
  });

  it('marks the message as read in the open thread', async () => {
    const message = buildMessage();

    const { server } = await renderOwnThread([message]);

    expect(server.listRequests(`POST /messages/${message.id}/read`)).toHaveLength(1);
  });

  it('does not mark the message as read in the background', async () => {
    const { server, serverMessages, services } = await renderOwnThread();
    const message = buildMessage();
    await setValue(services.isOnline, false);
    await setValue(services.isForeground, false);

    serverMessages.unshift(message);
    await setValue(services.isOnline, true);

    expect(screen.getByText('See you at nine')).toBeOnTheScreen();
    expect(server.listRequests(`POST /messages/${message.id}/read`)).toEqual([]);
  });
});

describe('a thread', () => {
  it('has one separator for each business date', async () => {
    await renderOwnThread([
      buildMessage({ sentAt: toTestInstant('08:00') }),
      buildMessage({ sentAt: toTestInstant('00:01') }),
      buildMessage({ sentAt: toTestInstant('23:59', '2027-03-07') }),
      buildMessage({ sentAt: toTestInstant('12:00', '2026-03-07') }),
    ]);

    const separators = screen.getAllByText(/^(Today|Yesterday|7 March 2026)$/);

    expect(separators.map((separator) => separator.props.children)).toEqual([
      'Today',
      'Yesterday',
      '7 March 2026',
    ]);
  });

  it('loads earlier messages', async () => {
    const { server } = await renderAppWithMessages();
    const firstPage = { items: [buildMessage()], nextCursor: 'next' };
    const secondPage = buildPage([buildMessage({ body: 'Welcome aboard' })]);
    server.setHandler('GET /messages', ({ query }) => (query.cursor ? secondPage : firstPage));
    await openOwnThread();

    await pressButton('Earlier messages');

    expect(screen.getByText('Welcome aboard')).toBeOnTheScreen();
  });

  it('shows a manager which other manager replied', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    const lastMessage = buildMessage({ threadEmployeeId: COLLEAGUE_PROFILE.id });
    addMessageRoutes(phone.server, [lastMessage]);
    phone.server.setItems('/message-threads', [
      { employee: COLLEAGUE_PROFILE, lastMessage, unreadCount: 0 },
    ]);
    await renderApp(phone);
    await openTab('Messages');

    await pressButton(/Tom Okafor/);

    expect(screen.getByText('Grace Chen')).toBeOnTheScreen();
  });

  it('labels a copy of a group message', async () => {
    await renderOwnThread([buildMessage({ groupMessageId: randomUUID() })]);

    expect(screen.getByText(/^Group message · /)).toBeOnTheScreen();
  });

  it.each([
    [['Ana'], 'Ana Lee can read this'],
    [['Ana', 'Bo', 'Cy'], 'Ana Lee, Bo Lee and Cy Lee can read this'],
    [['Ana', 'Bo', 'Cy', 'Di'], 'Ana Lee, Bo Lee and 2 others can read this'],
  ])('describes the managers %j as "%s"', async (firstNames, expectedText) => {
    await renderThreadWithManagers(firstNames);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists every manager in a dialog', async () => {
    await renderThreadWithManagers(['Ana', 'Bo', 'Cy', 'Di']);

    await pressButton(/can read this/);

    expect(screen.getByText(/Di Lee/)).toBeOnTheScreen();
  });

  it('warns when no manager can read it', async () => {
    await renderThreadWithManagers([]);

    expect(screen.getByText(/no manager on Shiftlark yet/)).toBeOnTheScreen();
  });
});
