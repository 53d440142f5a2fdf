import { range } from 'es-toolkit';
import { extractText } from 'unpdf';

import { buildPublishedPaySlip, publishPayRun } from '../backend/test/support/payRequests';
import { expect, test } from './support/fixtures';

/** The cents make each figure unique. */
const LINES = range(11, 41).map((cents) => ({
  label: `Allowance ${cents}`,
  units: `7.${cents}5`,
  rate: `30.${cents}`,
  amount: `210.${cents}`,
  yearToDate: `840.${cents}`,
}));
const TOTALS = {
  gross: '6307.65',
  tax: '1264.00',
  deductions: '20.00',
  net: '5023.65',
  retirement: '756.92',
};
const YEAR_TO_DATE = {
  gross: '33660.00',
  tax: '4488.00',
  deductions: '340.00',
  net: '28832.00',
  retirement: '4039.20',
};

/** Returns the HTML that the E-mail button passes to the PDF printer. */
async function capturePaySlipHtml(phone) {
  await phone.openTab('Pay');
  await phone.pressButton(/^15 – 28 February/);
  await phone.pressButton('E-mail');
  const html = await phone.page.waitForFunction(
    () => [...window.devEnvironment.services.documents.htmlByFileUri.values()][0],
  );
  return html.jsonValue();
}

test('a two-page pay slip prints with every figure', async ({
  connector,
  employee,
  openPhone,
  page,
}) => {
  const paySlip = buildPublishedPaySlip(employee, {
    ...TOTALS,
    lines: LINES,
    yearToDate: YEAR_TO_DATE,
  });
  await publishPayRun(connector, [paySlip]);
  await page.setContent(await capturePaySlipHtml(await openPhone(employee)));

  const pdfBytes = new Uint8Array(await page.pdf({ format: 'A4' }));

  const { totalPages, text: pageTexts } = await extractText(pdfBytes);
  expect(totalPages).toBe(2);
  expect(pageTexts.flatMap((text) => text.split('\n')).filter((row) => row.includes('$'))).toEqual([
    ...LINES.map(
      (line) => `${line.label} ${line.units} $${line.rate} $${line.amount} $${line.yearToDate}`,
    ),
    'Gross pay $6,307.65 $33,660.00',
    'Total tax $1,264.00 $4,488.00',
    'Total deductions $20.00 $340.00',
    'Net pay $5,023.65 $28,832.00',
    'Total employer contributions $756.92 $4,039.20',
  ]);
});
