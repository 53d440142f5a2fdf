import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';

import { buildPage } from '../../../dev/fakes/InMemoryServer';
import { openManagerTool, pressButton } from './actions';
import { COLLEAGUE_PROFILE } from './profiles';
import { renderSignedInApp } from './testPhone';

export const COLLEAGUE_PATH = `/staff/${COLLEAGUE_PROFILE.id}`;

/** Starts a manager's app on the Staff list, with a server that holds `members`. */
export async function renderStaffList(members, managerOverrides = {}) {
  const phone = await renderSignedInApp({ role: 'manager', ...managerOverrides });
  phone.server.setHandler('GET /staff', ({ query }) =>
    buildPage(members.filter((member) => matchesStaffSearch(member, query.search))),
  );
  for (const member of members) phone.server.setHandler(`GET /staff/${member.id}`, () => member);
  await openManagerTool('Staff');
  return phone;
}

/** Starts a manager's app on Tom Okafor's staff page. `member` is the server's record. */
export async function renderStaffPage(memberOverrides = {}, managerOverrides = {}) {
  const member = { ...COLLEAGUE_PROFILE, ...memberOverrides };
  const phone = await renderStaffList([member], managerOverrides);
  await pressButton(/Tom Okafor/);
  return { ...phone, member };
}
