import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { hostname } from 'node:os';

import {
  consumerReplacementSchema,
  type ExportConsumer,
} from '@shiftlark/domain/schemas/exportBatch';

import { writeFileAtomically } from '../directory/atomicFiles';
import { ConnectorError } from '../errors';
import type { Session } from '../session';
import { listManifests, removeStaging } from './staging';

/** Another directory receives the business's batches. */
export class OtherConsumerError extends ConnectorError {
  constructor(readonly consumerName = 'Another folder') {
    super(
      `${consumerName} receives this business's hours and requests, so none are written here. To use this folder in its place, copy its ledger folder here if you can, and run receive-exports.`,
    );
  }
}

/** Returns null until this directory has requested a batch. */
export function readConsumerId({ paths: { consumerIdFile } }: Session): string | null {
  return existsSync(consumerIdFile) ? readFileSync(consumerIdFile, 'utf8').trim() : null;
}

export async function getOrCreateConsumer(session: Session): Promise<ExportConsumer> {
  const { root, consumerIdFile } = session.paths;
  const storedId = readConsumerId(session);
  const id = storedId ?? randomUUID();
  if (!storedId) await writeFileAtomically(consumerIdFile, id);
  return { id, name: `${root} on ${hostname()}` };
}

export interface ReplacementResult {
  /** Null unless another directory was the consumer. */
  replacedName: string | null;
  /** Whether that directory may have written files of a batch that this one will write again. */
  hasUnfinishedBatch: boolean;
}

/** Makes this directory the only one that receives the business's batches. */
export async function replaceConsumer(session: Session): Promise<ReplacementResult> {
  const consumer = await getOrCreateConsumer(session);
  const { previousConsumer, unacknowledgedBatchId } = await session.api.sendRequest(
    'PUT',
    '/connector/export-consumer',
    consumerReplacementSchema,
    consumer,
  );
  if (!previousConsumer || previousConsumer.id === consumer.id) {
    return { replacedName: null, hasUnfinishedBatch: false };
  }

  // The previous consumer has delivered any other batch that is still staged here.
  for (const manifest of await listManifests(session)) {
    if (manifest.delivery.batchId !== unacknowledgedBatchId) await removeStaging(session, manifest);
  }
  return {
    replacedName: previousConsumer.name,
    hasUnfinishedBatch: unacknowledgedBatchId !== null,
  };
}
