import type { ConsumerReplacement, ExportConsumer } from '@shiftlark/domain/schemas/exportBatch';
import { eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { buildUnacknowledgedCondition, exportBatches } from '../../models/exportBatches';
import { exportConsumers } from '../../models/exportConsumers';
import type { BusinessContext } from '../context';
import { ConflictError } from '../errors';
import { runWithBusinessLock } from '../locks';

export async function findConsumer(
  database: Database,
  businessId: string,
): Promise<ExportConsumer | null> {
  const [consumer] = await database
    .select({ id: exportConsumers.id, name: exportConsumers.name })
    .from(exportConsumers)
    .where(eq(exportConsumers.businessId, businessId));
  return consumer ?? null;
}

async function saveConsumer(
  transaction: Database,
  businessId: string,
  consumer: ExportConsumer,
): Promise<void> {
  await transaction
    .insert(exportConsumers)
    .values({ ...consumer, businessId })
    .onConflictDoUpdate({ target: exportConsumers.businessId, set: consumer });
}

/** Stores a business's first consumer, and rejects any other. `transaction` holds the business lock. */
export async function claimConsumer(
  transaction: Database,
  businessId: string,
  consumer: ExportConsumer,
): Promise<void> {
  const storedConsumer = await findConsumer(transaction, businessId);
  if (storedConsumer && storedConsumer.id !== consumer.id) {
    throw new ConflictError(
      'other_consumer',
      `consumer.id (${consumer.id}) is not the business's export consumer (${storedConsumer.name})`,
    );
  }
  if (storedConsumer?.name !== consumer.name) await saveConsumer(transaction, businessId, consumer);
}

export function replaceConsumer(
  context: BusinessContext,
  consumer: ExportConsumer,
): Promise<ConsumerReplacement> {
  const businessId = context.business.id;
  return runWithBusinessLock(context, async (transaction) => {
    const previousConsumer = await findConsumer(transaction, businessId);
    await saveConsumer(transaction, businessId, consumer);
    const [batch] = await transaction
      .select({ id: exportBatches.id })
      .from(exportBatches)
      .where(buildUnacknowledgedCondition(businessId));
    return { previousConsumer, unacknowledgedBatchId: batch?.id ?? null };
  });
}
