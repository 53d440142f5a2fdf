import { QuestionStore } from '../../questions/QuestionStore';
import type { Session } from '../../session';

/** A question's fields are named by its id. A typed value follows the choices, and overrides them. */
export async function saveAnswers(session: Session, fields: URLSearchParams): Promise<void> {
  const store = await QuestionStore.load(session);
  for (const { id } of store.listQuestions()) {
    const answer = fields
      .getAll(id)
      .map((text) => text.trim())
      .findLast(Boolean);
    if (answer) await store.saveAnswer(id, answer);
  }
}
