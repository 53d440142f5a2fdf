import { openTab } from './actions';
import { setRoster } from './shifts';
import { createSignedInPhone, renderApp } from './testPhone';

/** Starts the app on the Roster tab, with a server that holds `roster`. */
export async function renderRoster(roster = {}, profileOverrides = {}) {
  const phone = await createSignedInPhone(profileOverrides);
  setRoster(phone.server, roster);
  await renderApp(phone);
  await openTab('Roster');
  return phone;
}
