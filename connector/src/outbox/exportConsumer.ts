import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { hostname } from 'node:os';

import {
  consumerReplacementSchema,
  type ExportConsumer,
  exportConsumerSchema,
} from '@shiftlark/domain/schemas/exportBatch';
import { z } from 'zod';

import { writeJsonFile } from '../directory/stateFile';
import { ConnectorError } from '../errors';
import { readLedgerFile } from '../ledger/ledgerFiles';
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

const identitySchema = exportConsumerSchema.extend({ createdAtMs: z.number() });

function describeDirectory({ paths: { root } }: Session): { name: string; createdAtMs: number } {
  return { name: `${root} on ${hostname()}`, createdAtMs: statSync(root).birthtimeMs };
}

/** Returns null until this directory has requested a batch. A copy does not inherit the id. */
export function readConsumerId(session: Session): string | null {
  const identity = readLedgerFile(session, session.paths.consumerIdFile, identitySchema);
  const { name, createdAtMs } = describeDirectory(session);
  // A directory that is restored in place keeps `name`. One that is renamed, or opened through a
  // network share, keeps `createdAtMs`. A copy keeps neither.
  return identity?.name === name || identity?.createdAtMs === createdAtMs ? identity.id : null;
}

export async function getOrCreateConsumer(session: Session): Promise<ExportConsumer> {
  const storedId = readConsumerId(session);
  const id = storedId ?? randomUUID();
  const { name, createdAtMs } = describeDirectory(session);
  if (!storedId) await writeJsonFile(session.paths.consumerIdFile, { id, name, createdAtMs });
  return { id, name };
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
