import { partition } from 'es-toolkit/array/partition';

import { createDirectories, type DirectoryOptions } from '../directory/paths';
import type { ExitCode, Host } from '../Host';
import { processFiles } from '../inbox/processInbox';
import { formatQuestion } from '../questions/formatQuestion';
import { QuestionStore } from '../questions/QuestionStore';
import { runInSession } from '../session';
import { printFileResults } from './printResults';

export async function runQuestions(host: Host, options: DirectoryOptions): Promise<ExitCode> {
  const store = await QuestionStore.load({ host, paths: await createDirectories(host, options) });
  const [openQuestions, answeredQuestions] = partition(
    store.listQuestions(),
    ({ answer }) => answer === undefined,
  );

  if (openQuestions.length === 0) host.printResult('No question needs an answer.');
  for (const line of openQuestions.flatMap((question) => formatQuestion(question))) {
    host.printResult(line);
  }
  if (answeredQuestions.length > 0) host.printResult('To change one of these, answer it again:');
  for (const { id, text, answer } of answeredQuestions) {
    host.printResult(`  ${id}: ${text} ${answer}`);
  }
  return 0;
}

/** Saves the answer, then retries the files that were waiting for it. */
export function runAnswer(
  host: Host,
  options: DirectoryOptions,
  [id = '', ...answerWords]: string[],
): Promise<ExitCode> {
  return runInSession<ExitCode>(host, options, async (session) => {
    const store = await QuestionStore.load(session);
    await store.saveAnswer(id, answerWords.join(' ').trim());
    host.printStatus('Your answer is saved.');

    const results = processFiles(session, [], { reportProgress: host.printStatus });
    const statuses = await printFileResults(host, results);
    const isAskedAgain = (await QuestionStore.load(session)).isOpen(id);
    return isAskedAgain || statuses.includes('failed') ? 1 : 0;
  });
}
