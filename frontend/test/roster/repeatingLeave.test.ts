import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { getButton, pickValue, pressButton, pressElement } from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildLeaveBlock } from '../support/shifts';

const BLOCK = buildLeaveBlock('2027-03-02', {
  kind: 'unavailable',
  type: 'Uni',
  end: '2027-06-30',
  weekdays: ['tue', 'thu'],
});
const ENDING_ROUTE = `POST /leave-blocks/${BLOCK.id}/ending`;

function listOccurrenceRows() {
  return screen.getAllByRole('button', { name: /Every week/ });
}

/** Opens the form from Thursday 11 March. */
async function openEndingForm() {
  const { server } = await renderRoster({ leaveBlocks: [BLOCK] });
  await pressElement(listOccurrenceRows()[1]);
  await pressButton('End early');
  return server;
}

describe('a repeating unavailable time', () => {
  it('shows only on its weekdays', async () => {
    await renderRoster({ leaveBlocks: [BLOCK] });

    expect(listOccurrenceRows()).toHaveLength(2);
  });

  it('ends from the opened date', async () => {
    const server = await openEndingForm();
    server.setHandler(ENDING_ROUTE, () => {
      server.setItems('/leave-blocks', [{ ...BLOCK, end: '2027-03-10' }]);
    });

    await pressButton('End unavailable time');

    expect(server.listRequests(ENDING_ROUTE)).toMatchObject([
      { body: { availableFrom: '2027-03-11' } },
    ]);
    expect(listOccurrenceRows()).toHaveLength(1);
  });

  it('rejects a date after its last one', async () => {
    await openEndingForm();

    await pickValue('Available again from', '2027-06-30');

    expect(screen.getByText(/^It has already ended by then/)).toBeOnTheScreen();
  });

  it('keeps the chosen date when the API rejects the ending', async () => {
    const server = await openEndingForm();
    server.setHandler(ENDING_ROUTE, () => buildErrorResponse(409, 'leave_not_repeating'));
    await pickValue('Available again from', '2027-04-01');

    await pressButton('End unavailable time');

    expect(screen.getByText(/^Your employer has changed this time/)).toBeOnTheScreen();
    expect(getButton('Available again from: Thursday 1 April')).toBeOnTheScreen();
  });
});
