import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { uniq } from 'es-toolkit/array';

export const SEED_TIMEZONE = 'Australia/Sydney';
export const HISTORY_WEEK_COUNT = 8;

// The test logins.
export const EMPLOYEE_EXTERNAL_ID = '1001';
export const COLLEAGUE_EXTERNAL_ID = '1002';
export const MANAGER_EXTERNAL_ID = '1003';
/** Manages only The Wharf. */
export const LOCATION_MANAGER_EXTERNAL_ID = '1009';
/** Has no regular shifts and no locations, so can cover any shift. */
export const NEW_STARTER_EXTERNAL_ID = '1012';

export const VENUE_POSITIONS = {
  'Harbour St': { lat: -33.8587, lng: 151.2086 },
  'The Wharf': { lat: -33.8561, lng: 151.2052 },
};

const ALL_VENUES = Object.keys(VENUE_POSITIONS);

export interface WeeklyPattern {
  /** 0 is Monday. */
  dayIndexes: number[];
  start: string;
  /** Before `start` for an overnight shift. */
  end: string;
  role: string;
  location: keyof typeof VENUE_POSITIONS;
}

interface StaffMember {
  employee: PublishedEmployee;
  patterns: WeeklyPattern[];
}

const OPENING = { start: '07:00', end: '15:00', role: 'Barista', location: 'Harbour St' } as const;
const DAY = { start: '09:00', end: '17:00', role: 'Barista', location: 'Harbour St' } as const;
const KITCHEN = { start: '06:00', end: '12:00', role: 'Kitchen', location: 'Harbour St' } as const;
const OFFICE = { start: '08:00', end: '16:00', role: 'Manager', location: 'Harbour St' } as const;
const LUNCH = { start: '10:00', end: '16:00', role: 'Floor', location: 'The Wharf' } as const;
const DINNER = { start: '13:00', end: '21:00', role: 'Floor', location: 'The Wharf' } as const;
const LATE_BAR = { start: '18:00', end: '02:00', role: 'Bar', location: 'The Wharf' } as const;

function defineStaffMember(
  externalId: string,
  [firstName, lastName]: [string, string],
  patterns: WeeklyPattern[],
  details: Partial<PublishedEmployee> = {},
): StaffMember {
  const email = `${firstName.toLowerCase()}@harbourcoffee.example`;
  const bankLast4 = String(Number(externalId) * 4821).slice(-4);
  return {
    employee: {
      externalId,
      firstName,
      lastName,
      email,
      bankLast4,
      defaultBreakMinutes: 30,
      locations: uniq(patterns.map(({ location }) => location)),
      ...details,
    },
    patterns,
  };
}

// The phone numbers are from the range that Australia reserves for fiction.
export const STAFF = [
  defineStaffMember(
    '1001',
    ['Priya', 'Nair'],
    [
      { ...DAY, dayIndexes: [0, 2] },
      { ...OPENING, dayIndexes: [3] },
      { ...LATE_BAR, dayIndexes: [4] },
    ],
    {
      locations: ALL_VENUES,
      phone: '0491 570 156',
      address: '4/18 Wattle Lane, Newtown NSW 2042',
      emergencyName: 'Anil Nair',
      emergencyPhone: '0491 570 157',
    },
  ),
  defineStaffMember('1002', ['Tom', 'Okafor'], [{ ...DINNER, dayIndexes: [1, 2, 3, 5] }], {
    locations: ALL_VENUES,
    phone: '0491 570 158',
  }),
  defineStaffMember('1003', ['Grace', 'Chen'], [{ ...OFFICE, dayIndexes: [0, 1, 2, 3, 4] }], {
    role: 'manager',
    phone: '0491 570 159',
  }),
  defineStaffMember('1004', ['Jun', 'Lee'], [{ ...LUNCH, dayIndexes: [0, 2, 4, 6] }]),
  defineStaffMember('1005', ['Mia', 'Rossi'], [{ ...DAY, dayIndexes: [1, 3, 4, 5, 6] }], {
    locations: ALL_VENUES,
  }),
  defineStaffMember('1006', ['Sam', 'Walsh'], [{ ...KITCHEN, dayIndexes: [0, 1, 2, 3, 4] }], {
    defaultBreakMinutes: null,
    phone: '0491 570 006',
  }),
  defineStaffMember('1007', ['Aisha', 'Rahman'], [{ ...OPENING, dayIndexes: [0, 1, 2, 4] }], {
    phone: '0491 570 737',
  }),
  defineStaffMember('1008', ['Luca', 'Ferraro'], [{ ...LATE_BAR, dayIndexes: [2, 3, 4, 5] }]),
  defineStaffMember('1009', ['Hana', 'Kim'], [{ ...DINNER, dayIndexes: [0, 4, 6] }], {
    role: 'manager',
    managedLocations: ['The Wharf'],
  }),
  defineStaffMember('1010', ['Ben', 'Taufa'], [{ ...KITCHEN, dayIndexes: [5, 6] }], {
    phone: '0491 571 266',
  }),
  defineStaffMember(
    '1011',
    ['Alexandra', 'Papadopoulos-Whitfield'],
    [{ ...OPENING, dayIndexes: [5, 6] }],
    { locations: ALL_VENUES },
  ),
  defineStaffMember('1012', ['Noah', 'Kelly'], []),
];
