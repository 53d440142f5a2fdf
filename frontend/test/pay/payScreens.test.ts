import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage } from '../../../dev/fakes/InMemoryServer';
import {
  flushPendingWork,
  getButton,
  openTab,
  pressButton,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { PAY_PERIOD, renderPaySlip, renderPayTab } from '../support/payPhone';
import { buildLeaveBalance, buildPaySlip } from '../support/paySlips';
import { renderSignedInApp, resumeApp, signOut } from '../support/testPhone';

const AMENDMENT = { tax: '260.00', net: '1700.00', amendedAt: '2027-03-04T00:00:00Z' };

describe('the Pay tab', () => {
  it('shows the empty state without slips', async () => {
    await renderSignedInApp();

    await openTab('Pay');

    expect(screen.getByText('No pay slips yet')).toBeVisible();
  });

  it.each([
    [{}, /Paid 3 March\$1,696\.00$/],
    [{ payDate: '2027-03-09' }, /Due 9 March/],
    [AMENDMENT, /\$1,700\.00Amended/],
  ])('lists a slip with %j as %s', async (overrides, expectedText) => {
    await renderPayTab(buildPaySlip(overrides));

    expect(getButton(PAY_PERIOD)).toHaveTextContent(expectedText);
  });

  it('loads the next page at the end of the list', async () => {
    const { server } = await renderSignedInApp();
    const olderSlip = buildPaySlip({ periodStart: '2026-12-07', periodEnd: '2026-12-20' });
    server.setHandler('GET /payslips', ({ query }) =>
      query.cursor ? buildPage([olderSlip]) : { items: [buildPaySlip()], nextCursor: 'next' },
    );
    await openTab('Pay');

    fireEvent(screen.getByText('Pay slips'), 'endReached');
    await flushPendingWork();

    expect(screen.getByText('7 – 20 December 2026')).toBeVisible();
  });
});

describe('a pay slip', () => {
  it('adds reimbursements to net pay in the total paid', async () => {
    await renderPaySlip(
      buildPaySlip({
        reimbursements: [{ category: 'reimbursement', label: 'Parking', amount: '45' }],
      }),
    );

    expect(screen.getByText('Parking')).toBeOnTheScreen();
    expect(screen.getByText('$1,741.00')).toBeOnTheScreen();
  });

  it('shows the earnings and totals in order', async () => {
    await renderPaySlip();

    const amounts = screen.getAllByText(/^−?\$/).map((element) => element.props.children);
    expect(amounts.join(' ')).toBe(
      '$1,696.00 $1,680.00 $300.00 $1,980.00 −$264.00 −$20.00 $1,696.00 $237.60',
    );
  });

  it('shows a line as published, without recomputing it', async () => {
    const line = { label: 'Overtime', units: '7.6', rate: '39.3036', amount: '298.71' };

    await renderPaySlip(buildPaySlip({ lines: [line] }));

    expect(screen.getByText('7.6 × $39.3036')).toBeVisible();
    expect(screen.getByText('$298.71')).toBeVisible();
  });

  it('shows a negative line', async () => {
    await renderPaySlip(buildPaySlip({ lines: [{ label: 'Overpayment', amount: '-120.00' }] }));

    expect(screen.getByText('−$120.00')).toBeVisible();
  });

  it('shows the label of each deduction', async () => {
    const lines = [
      { category: 'deduction', label: 'Union fees', amount: '12.50' },
      { category: 'deduction', label: 'Uniform', amount: '7.50' },
    ];

    await renderPaySlip(buildPaySlip({ lines }));

    expect(screen.getByText('Union fees: $12.50\nUniform: $7.50')).toBeVisible();
  });

  it('shows the year-to-date figures of totals and lines', async () => {
    const lines = [{ category: 'tax', label: 'PAYG', amount: '264.00', yearToDate: '4488.00' }];

    await renderPaySlip(buildPaySlip({ lines, yearToDate: { gross: '33660.00' } }));

    expect(screen.getByText('$33,660.00')).toBeVisible();
    expect(screen.getByText('$4,488.00')).toBeVisible();
  });

  it('opens offline with an amendment that only the list has fetched', async () => {
    const paySlip = buildPaySlip();
    const phone = await renderPaySlip(paySlip);
    await pressButton('Back');
    phone.server.setItems('/payslips', [{ ...paySlip, ...AMENDMENT }]);
    await resumeApp(phone);
    await setValue(phone.services.isOnline, false);

    await pressButton(PAY_PERIOD);

    expect(screen.getByText('−$260.00')).toBeVisible();
  });

  it('replaces its figures with an explanation after a 404', async () => {
    const paySlip = buildPaySlip();
    const { server } = await renderPayTab(paySlip);
    server.setItems('/payslips', []);
    server.setHandler(`GET /payslips/${paySlip.id}`, () => buildErrorResponse(404, 'not_found'));

    await pressButton(PAY_PERIOD);

    expect(screen.getByText('Pay slip no longer available')).toBeVisible();
    expect(screen.queryByText('Gross pay')).toBeNull();
  });
});

describe('sign-out', () => {
  function readStoredText({ services }) {
    return [...services.storage.values.values(), ...services.secureStorage.values.values()].join();
  }

  it('deletes the cached figures', async () => {
    const phone = await renderPaySlip();
    await waitForCacheWrite();
    expect(readStoredText(phone)).toContain('1696.00');

    await signOut(phone);
    await waitForCacheWrite();

    expect(readStoredText(phone)).not.toContain('1696.00');
  });
});

describe('Leave balances', () => {
  it('explains a negative balance', async () => {
    const { server } = await renderPayTab();
    server.setItems('/leave-balances', [buildLeaveBalance('-4.50')]);

    await pressButton('Leave balances');

    expect(screen.getByText('−4.5 hours')).toBeVisible();
    expect(screen.getByText('You have taken 4.5 hours in advance.')).toBeVisible();
  });

  it('shows the empty state without balances', async () => {
    await renderPayTab();

    await pressButton('Leave balances');

    expect(screen.getByText('No leave balances yet')).toBeVisible();
  });
});

describe('clocked hours on a pay slip', () => {
  it('shows "No hours clocked" for a period without timesheets', async () => {
    await renderPaySlip();

    expect(screen.getByText('No hours clocked')).toBeOnTheScreen();
  });

  it('shows no total until the timesheets are downloaded', async () => {
    const phone = await renderPayTab(
      buildPaySlip({ periodStart: '2026-12-07', periodEnd: '2026-12-20' }),
    );
    await setValue(phone.services.isOnline, false);

    await pressButton(/7 – 20 December/);

    expect(screen.getByText('Clocked hours')).toBeOnTheScreen();
    expect(screen.queryByText(/hours clocked/)).toBeNull();
  });
});
