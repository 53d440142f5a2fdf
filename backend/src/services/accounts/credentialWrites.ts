import { eq } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { credentials } from '../../models/credentials';

const NO_ACTIVATION_CODE = {
  activationCodeHash: null,
  activationCodeExpiresAt: null,
  activationCodeIssuerId: null,
};

export async function revokeActivationCodes(
  transaction: Database,
  employeeIds: string[],
): Promise<void> {
  await transaction
    .update(credentials)
    .set(NO_ACTIVATION_CODE)
    .where(buildAnyOfCondition(credentials.employeeId, employeeIds));
}

/** Also revokes the employee's activation code, which could otherwise replace the new password. */
export async function savePassword(
  transaction: Database,
  employeeId: string,
  { passwordHash, requestId }: { passwordHash: string; requestId: string | undefined },
): Promise<void> {
  await transaction
    .update(credentials)
    .set({ ...NO_ACTIVATION_CODE, passwordHash, passwordRequestId: requestId ?? null })
    .where(eq(credentials.employeeId, employeeId));
}
