import { businesses } from '@shiftlark/backend/models/businesses';
import { hashSecret } from '@shiftlark/backend/services/accounts/secrets';
import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { eq } from 'drizzle-orm';

import { activateEmployee, type BusinessAccount } from '../harness/accounts';
import { requireSuccess } from '../harness/apiClient';
import { createTestBusiness } from '../harness/testAccounts';
import type { TestApi } from '../harness/testApi';
import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD } from '../testLogins';
import { seedAbsences } from './seedAbsences';
import { seedClockEvents } from './seedClockEvents';
import type { SeedContext } from './SeedContext';
import { seedCorrections } from './seedCorrections';
import { seedDetailChanges } from './seedDetailChanges';
import { seedExports } from './seedExports';
import { seedGroupMessages } from './seedGroupMessages';
import { seedManagerDecisions } from './seedManagerDecisions';
import { seedMessages } from './seedMessages';
import { seedNotifications } from './seedNotifications';
import { seedPay } from './seedPay';
import { seedRoster } from './seedRoster';
import { seedRosterRequests } from './seedRosterRequests';
import { seedSuspension } from './seedSuspension';
import { seedWorkSites } from './seedWorkSites';
import { SEED_TIMEZONE, STAFF } from './staff';

const SEED_STEPS = [
  seedSuspension,
  seedWorkSites,
  seedRoster,
  seedClockEvents,
  seedCorrections,
  seedExports,
  seedManagerDecisions,
  seedPay,
  seedRosterRequests,
  seedGroupMessages,
  seedAbsences,
  seedMessages,
  seedDetailChanges,
  seedNotifications,
];

async function seedStaff(business: BusinessAccount): Promise<SeedContext['getAccount']> {
  const employees = STAFF.map((member) => member.employee);
  await requireSuccess(business.connector.put('/connector/employees', { employees }));
  const accounts = await Promise.all(
    employees.map(({ externalId }) => activateEmployee(business, externalId, DEV_PASSWORD)),
  );

  return (externalId) => {
    const account = accounts.find((candidate) => candidate.externalId === externalId);
    if (!account) throw new Error(`externalId ${externalId} is not in STAFF`);
    return account;
  };
}

/** Publishes the sample business through the API, with dates relative to `now`, unless it exists. */
export async function seedDatabase(api: TestApi, now: Date): Promise<void> {
  const businessCount = await api.database.$count(
    businesses,
    eq(businesses.code, DEV_BUSINESS_CODE),
  );
  if (businessCount > 0) return;

  api.setCurrentTime(now);
  const business = await createTestBusiness(api, {
    timezone: SEED_TIMEZONE,
    taxNumber: '12 345 678 901',
  });
  const getAccount = await seedStaff(business);
  for (const runStep of SEED_STEPS) {
    await runStep({ api, business, getAccount, now, today: toBusinessDate(now, SEED_TIMEZONE) });
    api.setCurrentTime(now);
  }

  // The business gets its well-known code last, so that an interrupted seed starts again.
  await api.database
    .update(businesses)
    .set({
      code: DEV_BUSINESS_CODE,
      connectorKeyHash: hashSecret(DEV_CONNECTOR_KEY),
      connectorLastSeen: now.toISOString(),
    })
    .where(eq(businesses.id, business.id));
}
