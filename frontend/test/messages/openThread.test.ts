import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  flushPendingWork,
  getButton,
  openTab,
  pressButton,
} from '../support/actions';
import { addMessageRoutes, buildMessage } from '../support/messageRoutes';
import { buildPaySlip } from '../support/paySlips';
import { renderSignedInApp } from '../support/testPhone';

const OWN_THREAD_TARGET = { kind: 'message_thread', threadEmployeeId: TEST_EMPLOYEE_ID };

async function tapNotification({ services }, target) {
  act(() => services.notificationDisplay.tapNotification({ employeeId: TEST_EMPLOYEE_ID, target }));
  await flushPendingWork();
}

async function openOwnThread(phone) {
  const serverMessages = [buildMessage({ readAt: new Date().toISOString() })];
  addMessageRoutes(phone.server, serverMessages);
  await openTab('Messages');
  await pressButton('New message');
  return { ...phone, serverMessages };
}

describe('a message that arrives while the thread is scrolled up', () => {
  async function scrollThread(y) {
    const size = { width: 400, height: 600 };
    fireEvent.scroll(screen.getByText('See you at nine'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        layoutMeasurement: size,
        contentSize: { ...size, height: 3000 },
      },
    });
    await flushPendingWork();
  }

  async function receiveWhileScrolledUp() {
    const { server, serverMessages } = await openOwnThread(await renderSignedInApp());
    const message = buildMessage({ body: 'Can you start early?' });
    await scrollThread(500);
    serverMessages.unshift(message);
    await advanceTime(3000);
    return {
      countReadMarks: () => server.listRequests(`POST /messages/${message.id}/read`).length,
    };
  }

  it('stays unread, behind a "New messages" button', async () => {
    const { countReadMarks } = await receiveWhileScrolledUp();

    expect(getButton('New messages')).toBeOnTheScreen();
    expect(countReadMarks()).toBe(0);
  });

  it('is marked as read after scrolling down to it', async () => {
    const { countReadMarks } = await receiveWhileScrolledUp();

    await scrollThread(0);

    expect(countReadMarks()).toBe(1);
  });
});

describe('the notification of a thread that is in the stack', () => {
  it.each([
    ['on top', []],
    ['under another screen', [{ kind: 'my_details' }]],
  ])('opens no second copy when the thread is %s', async (_position, earlierTargets) => {
    const phone = await openOwnThread(await renderSignedInApp());

    for (const target of [...earlierTargets, OWN_THREAD_TARGET])
      await tapNotification(phone, target);

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('a prefilled compose box', () => {
  async function renderPrefilledThread() {
    const { server } = await renderSignedInApp();
    server.setItems('/payslips', [buildPaySlip()]);
    await openTab('Pay');
    await pressButton(/15 – 28 February/);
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

describe('a message', () => {
  it.each([
    ['fails', () => buildErrorResponse(503, 'unavailable')],
    ['gets no response', () => new Promise(() => undefined)],
  ])('is sent while the clock sync %s', async (_outcome, handleClockEvents) => {
    const phone = await renderSignedInApp();
    phone.server.setHandler('POST /clock-events', handleClockEvents);
    await pressButton('Clock on');
    const { serverMessages } = await openOwnThread(phone);
    await fillField('Message', 'Running late');

    await pressButton('Send');

    expect(serverMessages[0].body).toBe('Running late');
  });
});
