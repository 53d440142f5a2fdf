import { screen } from '@testing-library/react-native';

import { fillField, openManagerTool, pressButton, pressElement } from '../support/actions';
import { buildShiftOn } from '../support/shifts';
import { renderSignedInApp } from '../support/testPhone';

async function openPostForm(managedLocations = []) {
  const { server } = await renderSignedInApp({ role: 'manager', managedLocations });
  server.setItems('/locations', [{ location: 'The Wharf', employeeCount: 4 }]);
  server.setHandler('POST /posted-shifts', () => buildShiftOn('2027-03-11'));
  await openManagerTool('Posted shifts');
  await pressButton('Post a shift');
  await fillField('Role', 'Bar');
  return server;
}

async function submitLocation(server) {
  await pressButton('Post shift');
  return server.listRequests('POST /posted-shifts')[0].body.location;
}

it('posts a shift at the chosen location', async () => {
  const server = await openPostForm();

  await pressElement(screen.getByRole('radio', { name: /The Wharf/ }));

  expect(await submitLocation(server)).toBe('The Wharf');
});

it('posts a shift at a typed location', async () => {
  const server = await openPostForm();

  await pressElement(screen.getByRole('radio', { name: /Another location/ }));
  await fillField('Location', 'Town Hall');

  expect(await submitLocation(server)).toBe('Town Hall');
});

it('selects the only location of a location manager', async () => {
  const server = await openPostForm(['Airport']);

  expect(await submitLocation(server)).toBe('Airport');
});

it('offers a location manager only their own locations', async () => {
  await openPostForm(['Airport', 'Pier Rd']);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
