import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';

import { renameWithRetries, writeFileAtomically } from '../directory/atomicFiles';
import { exportSummarySchema } from '../ledger/exportRecords';
import { readLedgerFile } from '../ledger/ledgerFiles';
import type { Session } from '../session';

// A delivery writes every file to `.staging/<batch id>`, commits a manifest, and then renames the
// files into place. Once the manifest exists nothing is calculated again, and a file that is missing
// from staging counts as delivered, even if payroll has moved it out of the outbox.

const MANIFEST_FILE_NAME = 'manifest.json';
/** Release 1 committed a delivery with this empty file, and staged only the outbox files. */
const RELEASE_1_MARKER_FILE_NAME = 'complete';

const writtenFileSchema = z.object({
  prefix: z.string(),
  /** Relative to the connector's directory. */
  path: z.string(),
  rowNoun: z.string(),
  rowCount: z.int(),
});
export type WrittenFile = z.infer<typeof writtenFileSchema>;

const deliverySchema = z.object({
  batchId: z.string(),
  files: z.array(writtenFileSchema),
  /** Counts the timesheets that were excluded because the ledger holds their hours. */
  duplicateCount: z.int(),
  /** Null if no hours were delivered. */
  summary: exportSummarySchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const manifestSchema = z.object({
  businessId: z.string(),
  renames: z.array(z.object({ stagedName: z.string(), path: z.string() })),
  delivery: deliverySchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface StagedFile {
  stagedName: string;
  /** The absolute destination. */
  path: string;
  /** Null for a file that is already staged or delivered. */
  content: string | Buffer | null;
}

export function isStagedByRelease1({ paths }: Session, batchId: string): boolean {
  return existsSync(join(paths.staging, batchId, RELEASE_1_MARKER_FILE_NAME));
}

export async function stageDelivery(
  session: Session,
  delivery: Delivery,
  files: StagedFile[],
): Promise<Manifest> {
  const { business, paths } = session;
  const directory = join(paths.staging, delivery.batchId);
  await mkdir(directory, { recursive: true });
  for (const { stagedName, content } of files) {
    if (content !== null) await writeFile(join(directory, stagedName), content, { flush: true });
  }

  const manifest: Manifest = {
    businessId: business.id,
    renames: files.map(({ stagedName, path }) => ({
      stagedName,
      path: relative(paths.root, path),
    })),
    delivery,
  };
  await writeFileAtomically(join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  return manifest;
}

/** Returns the committed deliveries that an earlier run did not finish. */
export async function listManifests(session: Session): Promise<Manifest[]> {
  const { business, paths } = session;
  const names = existsSync(paths.staging) ? await readdir(paths.staging) : [];
  const manifests = names.map((name) =>
    readLedgerFile(session, join(paths.staging, name, MANIFEST_FILE_NAME), manifestSchema),
  );
  return compact(manifests).filter((manifest) => manifest.businessId === business.id);
}

/** Maps the destination of each file that is still staged to its current path. */
export function listStagedPaths({ paths }: Session, manifest: Manifest): Map<string, string> {
  const directory = join(paths.staging, manifest.delivery.batchId);
  return new Map(
    manifest.renames
      .map(({ stagedName, path }) => [join(paths.root, path), join(directory, stagedName)] as const)
      .filter(([, stagedPath]) => existsSync(stagedPath)),
  );
}

export async function moveStagedFiles(session: Session, manifest: Manifest): Promise<void> {
  for (const [path, stagedPath] of listStagedPaths(session, manifest)) {
    await renameWithRetries(stagedPath, path);
  }
}

export function removeStaging({ paths }: Session, { delivery }: Manifest): Promise<void> {
  return rm(join(paths.staging, delivery.batchId), { recursive: true, maxRetries: 5 });
}
