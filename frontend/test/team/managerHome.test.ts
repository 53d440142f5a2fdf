import { screen } from '@testing-library/react-native';

import { getButton } from '../support/actions';
import { createSignedInPhone, renderApp, renderSignedInApp } from '../support/testPhone';

describe('the Team card', () => {
  it('is hidden from an employee', async () => {
    await renderSignedInApp();

    expect(screen.queryByText('Team today')).toBeNull();
  });

  it('shows a manager the number of review items', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    phone.server.setHandler('GET /review-items/count', () => ({
      itemCount: 3,
      canReviewOwnHours: false,
    }));

    await renderApp(phone);

    expect(getButton(/^Manage/)).toHaveTextContent(/3 to review/);
  });
});

describe('the file problems banner', () => {
  it('shows a manager the file that was not published', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    phone.server.setItems('/file-problems', [
      {
        fileName: 'roster.csv',
        status: 'failed',
        description: '1 error, in row 5',
        occurredAt: '2027-03-07T21:00:00.000Z',
      },
    ]);

    await renderApp(phone);

    expect(screen.getByText('1 file not published')).toBeOnTheScreen();
    expect(screen.getByText(/roster\.csv.*1 error, in row 5/s)).toBeOnTheScreen();
  });

  it('does not request file problems for an employee', async () => {
    const phone = await renderSignedInApp();

    expect(phone.server.listRequests('GET /file-problems')).toEqual([]);
  });
});
