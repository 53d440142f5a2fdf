import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { it } from '../support/locationFixtures';
import {
  buildUpcomingShift,
  publishShifts,
  publishUpcomingShift,
  toUpcomingInstant,
} from '../support/rosterRequests';

function publishEmployees(connector, ...rows) {
  const employees = rows.map((fields, index) => ({
    externalId: `E${index}`,
    firstName: 'Priya',
    lastName: 'Nair',
    ...fields,
  }));
  return requireSuccess(connector.put('/connector/employees', { employees }));
}

describe('publishing employees', () => {
  it('warns once of a location that is not on the roster', async ({ connector }) => {
    await publishUpcomingShift(connector, null);

    const { warnings } = await publishEmployees(
      connector,
      { locations: ['harbour st'] },
      { locations: ['Harbor St'] },
      { locations: ['Harbor St'] },
    );

    expect(warnings).toEqual([
      {
        rowIndex: 1,
        code: 'unknown_location',
        message: 'No shift is at "Harbor St". Check that the roster spells it the same way',
      },
    ]);
  });

  it('does not warn of a location before the first roster', async ({ connector }) => {
    const { warnings } = await publishEmployees(connector, { locations: ['Harbour St'] });

    expect(warnings).toBeUndefined();
  });

  it('warns of a managed location that has no staff', async ({ connector }) => {
    const { warnings } = await publishEmployees(connector, {
      role: 'manager',
      managedLocations: ['All'],
    });

    expect(warnings).toMatchObject([
      { message: 'Priya Nair manages "All", but nobody has it in Locations' },
    ]);
  });

  it('warns of managedLocations without the manager role', async ({ connector }) => {
    const { warnings } = await publishEmployees(connector, {
      locations: ['Airport'],
      managedLocations: ['Airport'],
    });

    expect(warnings).toMatchObject([{ code: 'not_a_manager' }]);
  });
});

describe('publishing shifts', () => {
  it('warns of an employee with no shift at their own locations', async ({
    connector,
    airportEmployee,
  }) => {
    const { warnings } = await publishUpcomingShift(connector, airportEmployee);

    expect(warnings).toMatchObject([
      { message: 'Priya Nair is rostered at "Harbour St", but has "Airport" in Locations' },
    ]);
  });

  it('does not warn of an extra shift at another location', async ({
    connector,
    harbourEmployee,
  }) => {
    const { warnings } = await publishShifts(connector, [
      buildUpcomingShift(harbourEmployee),
      buildUpcomingShift(harbourEmployee, {
        externalId: 'S2',
        start: toUpcomingInstant('18:00'),
        end: toUpcomingInstant('20:00'),
        location: 'Airport',
      }),
    ]);

    expect(warnings).toBeUndefined();
  });

  it('warns of an available shift at a location that has no staff', async ({ airportEmployee }) => {
    const { warnings } = await publishUpcomingShift(airportEmployee.business.connector, null);

    expect(warnings).toMatchObject([{ rowIndex: 0, code: 'location_without_staff' }]);
  });
});
