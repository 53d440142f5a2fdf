import { randomUUID } from 'node:crypto';

import { TEST_EMPLOYEE_ID, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  flushPendingWork,
  getButton,
  openTab,
  pressButton,
  setValue,
} from '../support/actions';
import { openOwnThread, renderAppWithMessages, renderOwnThread } from '../support/messagePhone';
import { addThreadRoutes, buildMessage } from '../support/messageRoutes';
import { tapNotification } from '../support/notifications';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { createSignedInPhone, POLL_INTERVAL_MS, renderApp } from '../support/testPhone';

const OWN_THREAD_TARGET = { kind: 'message_thread', threadEmployeeId: TEST_EMPLOYEE_ID };

async function renderThreadWithManagers(firstNames) {
  const { server } = await renderAppWithMessages();
  server.setHandler('GET /messages/recipient-count', () => ({
    recipientCount: firstNames.length,
    recipients: firstNames.map((firstName) => ({ firstName, lastName: 'Lee' })),
  }));
  await openOwnThread();
}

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
    await advanceTime(POLL_INTERVAL_MS);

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

describe('a message that arrives while the thread is scrolled up', () => {
  async function scrollThread(scrollOffset) {
    const size = { width: 400, height: 600 };
    fireEvent.scroll(screen.getByText('See you at nine'), {
      nativeEvent: {
        contentOffset: { x: 0, y: scrollOffset },
        layoutMeasurement: size,
        contentSize: { ...size, height: 3000 },
      },
    });
    await flushPendingWork();
  }

  async function receiveWhileScrolledUp() {
    const { server, serverMessages } = await renderOwnThread([
      buildMessage({ readAt: toTestInstant('09:00') }),
    ]);
    const message = buildMessage({ body: 'Can you start early?' });
    await scrollThread(500);
    serverMessages.unshift(message);
    await advanceTime(3000);
    return { server, readRoute: `POST /messages/${message.id}/read` };
  }

  it('stays unread, behind a "New messages" button', async () => {
    const { server, readRoute } = await receiveWhileScrolledUp();

    expect(getButton('New messages')).toBeOnTheScreen();
    expect(server.listRequests(readRoute)).toEqual([]);
  });

  it('is marked as read after scrolling down to it', async () => {
    const { server, readRoute } = await receiveWhileScrolledUp();

    await scrollThread(0);

    expect(server.listRequests(readRoute)).toHaveLength(1);
  });
});

describe('the notification of a thread that is in the stack', () => {
  it.each([
    ['on top', []],
    ['under another screen', [{ kind: 'my_details' }]],
  ])('opens no second copy when the thread is %s', async (_position, earlierTargets) => {
    const phone = await renderOwnThread();

    for (const target of [...earlierTargets, OWN_THREAD_TARGET])
      await tapNotification(phone, target);

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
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
    addThreadRoutes(phone.server, { employee: COLLEAGUE_PROFILE, lastMessage, unreadCount: 0 });
    await renderApp(phone);
    await openTab('Messages');

    await pressButton(/Tom Okafor/);

    expect(screen.getByText('Grace Chen')).toBeOnTheScreen();
  });

  it('labels a copy of a group message', async () => {
    await renderOwnThread([buildMessage({ groupMessageId: randomUUID() })]);

    expect(screen.getByText(/^Group message · /)).toBeOnTheScreen();
  });

  it('summarizes the managers who can read it', async () => {
    await renderThreadWithManagers(['Ana', 'Bo', 'Cy', 'Di']);

    expect(screen.getByText('Ana Lee, Bo Lee and 2 others can read this')).toBeOnTheScreen();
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
