import { screen } from '@testing-library/react-native';

import { createSignedInPhone, renderApp, renderSignedInApp } from '../support/testPhone';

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

  expect(await screen.findByText('1 file not published')).toBeOnTheScreen();
  expect(screen.getByText(/roster\.csv.*1 error, in row 5/s)).toBeOnTheScreen();
});

it('does not request file problems for an employee', async () => {
  const phone = await renderSignedInApp();

  expect(phone.server.listRequests('GET /file-problems')).toEqual([]);
});
