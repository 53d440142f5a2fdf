import { openTab, pressButton } from './actions';
import { buildPaySlip } from './paySlips';
import { createSignedInPhone, renderApp } from './testPhone';

export const PAY_PERIOD = /15 – 28 February/;

export async function renderPayTab(paySlip = buildPaySlip(), profileOverrides = {}) {
  const phone = await createSignedInPhone(profileOverrides);
  phone.server.setItems('/payslips', [paySlip]);
  await renderApp(phone);
  await openTab('Pay');
  return phone;
}

export async function renderPaySlip(paySlip?, profileOverrides?) {
  const phone = await renderPayTab(paySlip, profileOverrides);
  await pressButton(PAY_PERIOD);
  return phone;
}
