import {
  hasRememberedAnswer,
  QuestionStore,
  type StoredQuestion,
} from '../../questions/QuestionStore';
import type { Session } from '../../session';
import type { Draft } from '../state/drafts';

/** A field's name is its question's id. A typed value follows the choices, and overrides them. */
function listAnsweredQuestions(
  store: QuestionStore,
  fields: URLSearchParams,
): (StoredQuestion & { answer: string })[] {
  return store.listQuestions().flatMap((question) => {
    const answer = fields
      .getAll(question.id)
      .map((text) => text.trim())
      .findLast(Boolean);
    return answer ? { ...question, answer } : [];
  });
}

export async function saveAnswers(session: Session, fields: URLSearchParams): Promise<void> {
  const store = await QuestionStore.load(session);
  for (const { id, answer } of listAnsweredQuestions(store, fields)) {
    await store.saveAnswer(id, answer);
  }
}

/** Keeps each single-use answer in `draft`. A stored one would confirm the next inbox file too. */
export async function saveDraftAnswers(
  session: Session,
  draft: Draft,
  fields: URLSearchParams,
): Promise<void> {
  const store = await QuestionStore.load(session);
  for (const question of listAnsweredQuestions(store, fields)) {
    if (hasRememberedAnswer(question)) await store.saveAnswer(question.id, question.answer);
    else draft.answerOverrides[question.id] = question.answer;
  }
}
