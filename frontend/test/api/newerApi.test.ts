import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { getSessionManager } from '../../src/services/session/SessionManager';
import { pressButton } from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildShift, buildShiftOn } from '../support/shifts';
import { createSignedInPhone, renderSignedInApp } from '../support/testPhone';

describe('a roster with an unknown shift status', () => {
  const shifts = [buildShift({ status: 'standby' }), buildShiftOn('2027-03-09', '10:00', '16:00')];

  it('shows the other shifts', async () => {
    await renderRoster({ shifts });

    expect(screen.getByText('10:00 am – 4:00 pm')).toBeOnTheScreen();
  });

  it('shows the update banner', async () => {
    await renderRoster({ shifts });

    expect(screen.getByText('Update Shiftlark')).toBeOnTheScreen();
  });
});

describe('a queued write', () => {
  it('shows a clock event with an unknown rejectionReason as not counted', async () => {
    const { server } = await renderSignedInApp();
    server.setHandler('POST /clock-events', ({ body }) => ({
      results: [{ id: body.events[0].id, syncState: 'rejected', rejectionReason: 'site_closed' }],
    }));

    await pressButton('Clock on');

    expect(screen.getByText('Not counted')).toBeOnTheScreen();
  });

  it('is removed from the queue when its 200 response has an unknown status', async () => {
    const { server, services } = await createSignedInPhone();
    const { correctionQueue } = getSessionManager(services).getSession();
    server.setHandler('POST /timesheet-corrections', () => ({ status: 'escalated' }));
    await correctionQueue.addRequest({ id: '1' });

    await correctionQueue.sendRequest({ id: '1' }, z.object({ status: z.enum(['pending']) }));

    expect(await correctionQueue.listRequests()).toEqual([]);
  });
});
