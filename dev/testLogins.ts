export const DEV_BUSINESS_CODE = 'HARBOUR';
export const DEV_CONNECTOR_KEY = 'slk_development_only';
export const DEV_PASSWORD = 'shiftlark-dev';

export const TEST_LOGINS = [
  { label: 'Employee', name: 'Priya Nair', username: '1001' },
  { label: 'Colleague', name: 'Tom Okafor', username: '1002' },
  { label: 'Manager', name: 'Grace Chen', username: '1003' },
  { label: 'Venue manager', name: 'Hana Kim', username: '1009' },
  { label: 'New starter', name: 'Noah Kelly', username: '1012' },
];
