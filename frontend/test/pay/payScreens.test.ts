import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  flushPendingWork,
  getButton,
  openTab,
  pressButton,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { buildPaySlip } from '../support/paySlips';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartOffline,
  signOut,
} from '../support/testPhone';

const PAY_PERIOD = /15 – 28 February/;
const AMENDMENT = { tax: '260.00', net: '1700.00', amendedAt: '2027-03-04T00:00:00Z' };
const PRINT_DURATION_MS = 3000;

function setPaySlip({ server }, paySlip) {
  server.setItems('/payslips', [paySlip]);
  server.setHandler(`GET /payslips/${paySlip.id}`, () => paySlip);
}

async function renderPayTab(paySlip = buildPaySlip(), profileOverrides = {}) {
  const phone = await createSignedInPhone(profileOverrides);
  setPaySlip(phone, paySlip);
  await renderApp(phone);
  await openTab('Pay');
  return phone;
}

async function renderPaySlip(paySlip?, profileOverrides?) {
  const phone = await renderPayTab(paySlip, profileOverrides);
  await pressButton(PAY_PERIOD);
  return phone;
}

async function refetchQueries({ services }) {
  await setValue(services.isForeground, false);
  await setValue(services.isForeground, true);
}

function delayPrinting({ services: { documents } }) {
  const { createPdf } = documents;
  documents.createPdf = async (html, fileName) => {
    await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
    return createPdf(html, fileName);
  };
}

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

  it('opens offline after a restart once the list has loaded', async () => {
    const phone = await renderPayTab();
    await restartOffline(phone);

    await openTab('Pay');
    await pressButton(PAY_PERIOD);

    expect(screen.getByText('56 × $30.00')).toBeVisible();
  });

  it('opens offline with an amendment that only the list has fetched', async () => {
    const paySlip = buildPaySlip();
    const phone = await renderPaySlip(paySlip);
    await pressButton('Back');
    setPaySlip(phone, { ...paySlip, ...AMENDMENT });
    await refetchQueries(phone);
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

describe('E-mail', () => {
  it("opens the composer with the employee's address and the PDF", async () => {
    const { services } = await renderPaySlip();

    await pressButton('E-mail');

    expect(services.documents.openedSheet.get()).toEqual({
      kind: 'mail',
      recipients: ['priya@example.com'],
      subject: 'Pay slip, 15 February 2027 to 28 February 2027',
      body: 'The pay slip for Priya Nair from Harbour Coffee Co is attached.',
      attachmentUri: 'file:///Pay-slip-Priya-Nair-2027-02-28.pdf',
    });
  });

  it.each([
    [{ email: null }, { recipients: [] }],
    [
      { firstName: '../Zoë', lastName: '김' },
      { attachmentUri: 'file:///Pay-slip-Zoe-2027-02-28.pdf' },
    ],
  ])('composes for a profile with %j a draft with %j', async (profileOverrides, expectedDraft) => {
    const { services } = await renderPaySlip(buildPaySlip(), profileOverrides);

    await pressButton('E-mail');

    expect(services.documents.openedSheet.get()).toMatchObject(expectedDraft);
  });

  it('opens the share sheet without a mail account', async () => {
    const { services } = await renderPaySlip();
    services.documents.hasMailAccount.set(false);

    await pressButton('E-mail');

    expect(services.documents.openedSheet.get()).toMatchObject({ kind: 'share' });
  });

  it('has a Share button that opens the share sheet despite a mail account', async () => {
    const { services } = await renderPaySlip();

    await pressButton('Share');

    expect(services.documents.openedSheet.get()).toMatchObject({ kind: 'share' });
  });

  it('is disabled while the PDF prints', async () => {
    delayPrinting(await renderPaySlip());

    await pressButton('E-mail');

    expect(getButton('E-mail')).toBeDisabled();
  });

  it('shows an error when printing fails', async () => {
    const { services } = await renderPaySlip();
    services.documents.createPdf = () => Promise.reject(new Error('ENOSPC'));

    await pressButton('E-mail');

    expect(screen.getByText(/Couldn’t attach this pay slip/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  function readStoredText({ services }) {
    return [...services.storage.values.values(), ...services.secureStorage.values.values()].join();
  }

  it('deletes the PDF', async () => {
    const phone = await renderPaySlip();
    await pressButton('E-mail');
    expect(phone.services.documents.htmlByFileUri.size).toBe(1);

    await signOut(phone);

    expect(phone.services.documents.htmlByFileUri.size).toBe(0);
  });

  it('deletes a PDF that was still printing', async () => {
    const phone = await renderPaySlip();
    delayPrinting(phone);
    await pressButton('E-mail');

    await signOut(phone);
    await advanceTime(PRINT_DURATION_MS);

    expect(phone.services.documents.htmlByFileUri.size).toBe(0);
  });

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
    server.setItems('/leave-balances', [
      { employeeId: TEST_EMPLOYEE_ID, type: 'Annual leave', hours: '-4.50', asOf: '2027-02-28' },
    ]);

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
