import type { ColumnLayout } from './ColumnLayout';

interface BuiltInLayout extends ColumnLayout {
  name: string;
  prefix: string;
  /** The layout applies to a file that has all of these. */
  headers: string[];
}

export const BUILT_IN_LAYOUTS: BuiltInLayout[] = [
  {
    name: 'MYOB employee cards',
    prefix: 'employees',
    headers: ['Co./Last Name', 'Card ID'],
    columns: {
      'Employee number': { from: 'Card ID' },
      'Last name': { from: 'Co./Last Name' },
      Email: { from: 'Addr 1 - Email' },
      Phone: { from: 'Addr 1 - Phone No. 1' },
      Address: {
        from: [
          'Addr 1 - Line 1',
          'Addr 1 - Line 2',
          'Addr 1 - Line 3',
          'Addr 1 - Line 4',
          'Addr 1 - City',
          'Addr 1 - State',
          'Addr 1 - Postcode',
        ],
        separator: ', ',
      },
      'Bank last 4': { from: 'Account Number' },
      Active: { from: 'Card Status', values: { Y: 'no', N: 'yes' } },
    },
  },
  {
    name: 'Deputy roster',
    prefix: 'roster',
    headers: ['Area', 'Team Member', 'Start Date', 'Start Time'],
    columns: {
      Name: { from: 'Team Member' },
      Role: { from: 'Area' },
      Notes: { from: 'Note' },
    },
  },
];
