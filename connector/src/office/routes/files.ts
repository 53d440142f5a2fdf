import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { Hono } from 'hono';

import { readConfiguration } from '../../configuration';
import { formatTemplate } from '../../directory/initializeDirectory';
import { discardFailedFile } from '../../inbox/failedFiles';
import { findFileKind } from '../../inbox/fileKinds';
import { recognizeKind } from '../../inbox/fileRecognition';
import { formatDiagnostic } from '../../inbox/fileReport';
import { checkFileMetadata, type FileSource, PASTED_FILE_NAME } from '../../inbox/FileSource';
import { listUnresolvedFiles, type UnresolvedFile } from '../../inbox/UnresolvedFiles';
import { FileError } from '../../table/Diagnostics';
import { type OfficeContext, type OfficeEnv, redirectTo, sendDownload, sendPage } from '../http';
import { addDraft, type DraftFields, getDraftPath } from '../state/drafts';
import { renderFilesPage } from '../views/files/filesPage';

async function readUpload(context: OfficeContext): Promise<Omit<FileSource, 'kind'>> {
  const { file, cells } = await context.req.parseBody();
  if (file instanceof File && file.name) {
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  }
  if (typeof cells === 'string' && cells.trim()) {
    return { name: PASTED_FILE_NAME, bytes: Buffer.from(cells), encoding: 'utf-8' };
  }
  throw new FileError('Choose a file, or paste some cells with their column names');
}

/** Goes to the review of the draft, or back to Files if `loadFields` rejects the whole file. */
async function openDraft(
  context: OfficeContext,
  loadFields: () => Promise<DraftFields>,
): Promise<Response> {
  try {
    const draft = addDraft(context.var.office.draftsById, await loadFields());
    return redirectTo(context, { path: getDraftPath(draft) });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const lines = error.diagnostics.map(formatDiagnostic);
    return redirectTo(context, {
      path: '/files',
      notice: { tone: 'error', title: 'That file cannot be read', lines },
    });
  }
}

async function findUnresolvedFile(context: OfficeContext): Promise<UnresolvedFile | undefined> {
  const files = await listUnresolvedFiles(context.var.office.paths);
  return files.find(({ storedName }) => storedName === context.req.param('name'));
}

export const fileRoutes = new Hono<OfficeEnv>();

fileRoutes.get('/', async (context) => {
  const { paths, draftsById } = context.var.office;
  const page = renderFilesPage({
    inboxDirectory: paths.inbox,
    unresolvedFiles: await listUnresolvedFiles(paths),
    drafts: [...draftsById.values()].filter((draft) => !draft.storedName),
  });
  return sendPage(context, page);
});

fileRoutes.post('/', (context) =>
  openDraft(context, async () => {
    const { paths, fileSignatures } = context.var.office;
    const upload = await readUpload(context);
    checkFileMetadata(upload.name, upload.bytes.length);
    const configuration = await readConfiguration(paths.configurationFile);
    return {
      ...upload,
      kind: recognizeKind(upload, configuration, await fileSignatures.readKeys()),
    };
  }),
);

fileRoutes.get('/failed/:name', async (context) => {
  const file = await findUnresolvedFile(context);
  if (!file) return redirectTo(context, { path: '/files' });

  return openDraft(context, async () => {
    const { fileName: name, storedName, prefix = '', encoding } = file;
    const path = join(context.var.office.paths.failed, storedName);
    checkFileMetadata(name, (await stat(path)).size);
    return { name, storedName, encoding, kind: findFileKind(prefix), bytes: await readFile(path) };
  });
});

fileRoutes.post('/failed/:name/discard', async (context) => {
  const file = await findUnresolvedFile(context);
  if (file)
    await context.var.office.runLocked(({ paths }) => discardFailedFile(paths, file.storedName));
  return redirectTo(context, { path: '/files' });
});

fileRoutes.get('/templates/:prefix', (context) => {
  const kind = findFileKind(context.req.param('prefix'));
  return kind
    ? sendDownload(context, `${kind.prefix}.csv`, formatTemplate(kind))
    : context.notFound();
});
