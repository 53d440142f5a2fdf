import { Hono } from 'hono';

import { listEmployees } from '../../api/employees';
import { discardFailedFile } from '../../inbox/failedFiles';
import { findFileKind } from '../../inbox/fileKinds';
import { findSheet, getFileSignature } from '../../inbox/fileRecognition';
import type { FileResult } from '../../inbox/FileResult';
import type { FileSource } from '../../inbox/FileSource';
import { processFiles } from '../../inbox/processInbox';
import { listUnresolvedFiles } from '../../inbox/UnresolvedFiles';
import { previewFile, sendFile } from '../../inbox/uploads';
import { saveAnswers, saveDraftAnswers } from '../forms/answersForm';
import { getColumnsForm, saveColumnsForm } from '../forms/columnsForm';
import {
  type OfficeContext,
  type OfficeEnv,
  readForm,
  redirectTo,
  sendPage,
  startJob,
} from '../http';
import { type Draft, getDraftPath, removeDraftVersions } from '../state/drafts';
import type { Destination, Job } from '../state/Job';
import { renderKindPage } from '../views/files/kindPage';
import { renderReviewPage } from '../views/files/reviewPage';

const CLOSED_DRAFT: Destination = {
  path: '/files',
  notice: { tone: 'info', title: 'That file has already been sent or discarded' },
};

function findDraft(context: OfficeContext): Draft | undefined {
  return context.var.office.draftsById.get(context.req.param('id') ?? '');
}

/** Returns the draft only once it has a kind. */
function findSource(context: OfficeContext): (Draft & FileSource) | undefined {
  const draft = findDraft(context);
  return draft?.kind && { ...draft, kind: draft.kind };
}

async function isWaitingFile(context: OfficeContext, { storedName }: Draft): Promise<boolean> {
  const files = await listUnresolvedFiles(context.var.office.paths);
  return files.some((file) => file.storedName === storedName && file.status !== 'failed');
}

function describeSending(draft: Draft): Job['description'] {
  return { title: `Sending ${draft.name}`, section: 'files', formPath: getDraftPath(draft) };
}

async function summarizeResults(results: AsyncIterable<FileResult>): Promise<Destination> {
  const lines: string[] = [];
  let isComplete = true;
  for await (const { fileName, summary, status } of results) {
    lines.push(`${fileName}: ${summary}`);
    isComplete &&= status === 'published';
  }
  if (lines.length === 0) return CLOSED_DRAFT;
  return {
    path: '/files',
    notice: isComplete
      ? { tone: 'success', title: 'Sent', lines }
      : { tone: 'warning', title: 'Not everything was sent', lines },
  };
}

export const fileReviewRoutes = new Hono<OfficeEnv>();

fileReviewRoutes.get('/:id', async (context) => {
  const source = findSource(context);
  if (!source) return context.redirect(`${context.req.path}/kind`);

  const review = await context.var.office.runLocked(async (session) => ({
    result: await previewFile(session, source, { answerOverrides: source.answerOverrides }),
    columnsForm: getColumnsForm(source, session.configuration),
    sheet: findSheet(source, session.configuration),
    employees: await listEmployees(session.api),
  }));
  const isWaiting = await isWaitingFile(context, source);
  return sendPage(
    context,
    renderReviewPage({ ...review, source, isWaiting, url: new URL(context.req.url) }),
  );
});

fileReviewRoutes.get('/:id/kind', async (context) => {
  const draft = findDraft(context);
  return draft ? sendPage(context, renderKindPage(draft)) : redirectTo(context, CLOSED_DRAFT);
});

fileReviewRoutes.post('/:id/kind', async (context) => {
  const draft = findDraft(context);
  if (!draft) return redirectTo(context, CLOSED_DRAFT);
  draft.kind = findFileKind((await readForm(context)).get('prefix') ?? '');
  if (draft.kind) return redirectTo(context, { path: getDraftPath(draft) });
  return redirectTo(context, {
    path: context.req.path,
    notice: { tone: 'error', title: 'Choose what the file holds' },
  });
});

fileReviewRoutes.post('/:id/columns', async (context) => {
  const source = findSource(context);
  if (!source) return redirectTo(context, CLOSED_DRAFT);
  const fields = await readForm(context);
  await context.var.office.runLocked((session) => saveColumnsForm(session, source, fields));
  return redirectTo(context, { path: getDraftPath(source) });
});

fileReviewRoutes.post('/:id/answers', async (context) => {
  const draft = findDraft(context);
  if (!draft) return redirectTo(context, CLOSED_DRAFT);
  const fields = await readForm(context);

  // The next sync would publish a waiting file once it has its answers, as `answer` does at once.
  if (fields.has('jobId')) {
    return startJob(context, describeSending(draft), async (session, reportProgress) => {
      await saveAnswers(session, fields);
      return summarizeResults(processFiles(session, [], { reportProgress }));
    });
  }
  await context.var.office.runLocked((session) => saveDraftAnswers(session, draft, fields));
  return redirectTo(context, { path: getDraftPath(draft) });
});

fileReviewRoutes.post('/:id/send', async (context) => {
  const { office } = context.var;
  const source = findSource(context);
  if (!source) return redirectTo(context, CLOSED_DRAFT);

  return startJob(context, describeSending(source), async (session, reportProgress) => {
    // Another tab may have sent the draft while this job waited for the lock.
    if (!office.draftsById.has(source.id)) return CLOSED_DRAFT;
    const options = { reportProgress, answerOverrides: source.answerOverrides };
    const destination = await summarizeResults(sendFile(session, source, options));
    removeDraftVersions(office.draftsById, source);
    if (source.storedName) await discardFailedFile(session.paths, source.storedName);
    await office.fileSignatures.addKeys([getFileSignature(source, session.configuration)]);
    return destination;
  });
});

fileReviewRoutes.post('/:id/discard', (context) => {
  context.var.office.draftsById.delete(context.req.param('id'));
  return redirectTo(context, { path: '/files' });
});
