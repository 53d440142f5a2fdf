import { randomUUID } from 'node:crypto';

import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  getButton,
  openManagerTool,
  pressButton,
  selectOption,
  setValue,
  toggleCheckbox,
  waitForCacheWrite,
} from '../support/actions';
import {
  dropNextResponse,
  POLL_INTERVAL_MS,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';

function buildCandidate(firstName, lastName, overrides = {}) {
  const defaults = { externalId: firstName, locations: ['The Wharf'], isActivated: true };
  return { id: randomUUID(), firstName, lastName, ...defaults, ...overrides };
}

const JUN = buildCandidate('Jun', 'Lee');
const MIA = buildCandidate('Mia', 'Rossi', { locations: ['the wharf'], isActivated: false });
const SAM = buildCandidate('Sam', 'Walsh', { locations: ['Harbour St'] });
const GROUP_MESSAGE = {
  id: randomUUID(),
  body: 'Closed on Monday',
  audience: { kind: 'location', location: 'The Wharf' },
  sentAt: toTestInstant('08:00'),
  recipientCount: 2,
  readCount: 1,
  receipts: [
    { ...JUN, readAt: toTestInstant('08:30') },
    { ...SAM, readAt: null },
  ],
};

async function renderManagerApp(candidates = [SAM, MIA, JUN]) {
  const phone = await renderSignedInApp({ role: 'manager' });
  phone.server.setItems('/message-recipients', candidates);
  phone.server.setHandler(`GET /group-messages/${GROUP_MESSAGE.id}`, () => GROUP_MESSAGE);
  phone.server.setHandler('POST /group-messages', () => {
    phone.server.setItems('/group-messages', [GROUP_MESSAGE]);
    return GROUP_MESSAGE;
  });
  return phone;
}

async function selectAudience(name) {
  await openManagerTool('Group messages');
  await pressButton('Message a group');
  await selectOption(name);
}

async function composeLocationMessage() {
  const phone = await renderManagerApp();
  await selectAudience(/The Wharf/);
  await pressButton('Write to 2 people');
  await fillField('Message', 'Closed on Monday');
  return phone;
}

function listSentBodies(server) {
  return server.listRequests('POST /group-messages').map((request) => request.body);
}

describe('the recipients of a group message', () => {
  it('are the staff of a location, in any letter case', async () => {
    const { server } = await composeLocationMessage();

    await pressButton('Send to 2 people');

    expect(listSentBodies(server)).toMatchObject([
      { audience: { kind: 'location', location: 'The Wharf' }, recipientIds: [JUN.id, MIA.id] },
    ]);
  });

  it('exclude a member whom the manager unchecks', async () => {
    await renderManagerApp();
    await selectAudience(/The Wharf/);

    await toggleCheckbox(/Mia Rossi/);

    expect(getButton('Write to 1 person')).toBeEnabled();
  });

  it('stay selected when a search hides them', async () => {
    await renderManagerApp();
    await selectAudience('People');
    await toggleCheckbox(/Jun Lee/);

    await fillField('Search staff', 'sam');
    await toggleCheckbox(/Sam Walsh/);
    await pressButton('Write to 2 people');

    expect(screen.getByText('Jun Lee and Sam Walsh')).toBeOnTheScreen();
  });

  it('exclude, with a warning, a rostered employee who is out of scope', async () => {
    const { server } = await renderManagerApp();
    server.setItems('/message-recipients/rostered', [SAM, buildCandidate('Noah', 'Kelly')]);

    await selectAudience('Day');

    expect(screen.getByText('Noah Kelly won’t get this message.')).toBeOnTheScreen();
    expect(getButton('Write to 1 person')).toBeEnabled();
  });

  it('are listed in a warning if they have not activated the app', async () => {
    await composeLocationMessage();

    expect(screen.getByText(/^Mia Rossi won’t see this until/)).toBeOnTheScreen();
  });

  it('are limited to 1,000', async () => {
    await renderManagerApp(range(1001).map(() => buildCandidate('Jun', 'Lee')));

    await selectAudience(/The Wharf/);

    expect(screen.getByText('Choose at most 1000 people.')).toBeOnTheScreen();
  });

  it('exclude an employee whom the server rejects', async () => {
    const { server } = await composeLocationMessage();
    server.setItems('/message-recipients', [JUN]);
    server.interceptOnce('POST /group-messages', () => buildErrorResponse(404, 'not_found'));

    await pressButton('Send to 2 people');

    expect(getButton('Send to 1 person')).toBeEnabled();
  });
});

describe('sending a group message', () => {
  it('returns to the list, which shows the message', async () => {
    await composeLocationMessage();

    await pressButton('Send to 2 people');

    expect(getButton(/Closed on Monday/)).toHaveTextContent(/Read by 1 of 2/);
  });

  it('keeps the text when the phone is offline', async () => {
    const { services } = await composeLocationMessage();
    await setValue(services.isOnline, false);

    await pressButton('Send to 2 people');

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Closed on Monday')).toBeOnTheScreen();
  });

  it('repeats the same request after a lost response and a restart', async () => {
    const phone = await composeLocationMessage();
    dropNextResponse(phone.server, 'POST /group-messages');
    await pressButton('Send to 2 people');
    await waitForCacheWrite();

    await restartApp(phone);
    await selectAudience(/The Wharf/);
    await pressButton('Write to 2 people');
    await pressButton('Send to 2 people');

    const [firstBody, secondBody] = listSentBodies(phone.server);
    expect(secondBody).toEqual(firstBody);
  });

  it('uses a new id after an id conflict', async () => {
    const { server } = await composeLocationMessage();
    server.interceptOnce('POST /group-messages', () => buildErrorResponse(409, 'id_conflict'));
    await pressButton('Send to 2 people');

    await pressButton('Send to 2 people');

    expect(new Set(listSentBodies(server).map(({ id }) => id)).size).toBe(2);
  });

  it('empties the draft', async () => {
    await composeLocationMessage();
    await pressButton('Send to 2 people');

    await pressButton('Message a group');
    await selectOption(/Harbour St/);
    await pressButton('Write to 1 person');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('a sent group message', () => {
  it('lists who has not read it first', async () => {
    const { server } = await renderManagerApp();
    server.setItems('/group-messages', [GROUP_MESSAGE]);
    await openManagerTool('Group messages');

    await pressButton(/Closed on Monday/);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Jun Lee|Sam Walsh/ });
    expect(firstRow).toHaveTextContent(/Sam Walsh.*Not read/);
    expect(secondRow).toHaveTextContent(/Jun Lee.*8:30.*Read/);
  });

  it('updates its read count at the next poll', async () => {
    const { server } = await renderManagerApp();
    server.setItems('/group-messages', [GROUP_MESSAGE]);
    await openManagerTool('Group messages');

    server.setItems('/group-messages', [{ ...GROUP_MESSAGE, readCount: 2 }]);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Read by 2 of 2')).toBeOnTheScreen();
  });
});
