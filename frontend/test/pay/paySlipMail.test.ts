import { screen } from '@testing-library/react-native';

import { advanceTime, getButton, pressButton } from '../support/actions';
import { renderPaySlip } from '../support/payPhone';
import { buildPaySlip } from '../support/paySlips';
import { signOut } from '../support/testPhone';

const PRINT_DURATION_MS = 3000;

function delayPrinting({ services: { documents } }) {
  const { createPdf } = documents;
  documents.createPdf = async (html, fileName) => {
    await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
    return createPdf(html, fileName);
  };
}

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

describe('sign-out after E-mail', () => {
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
});
