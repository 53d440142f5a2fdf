import { millisecondsInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import type { Paths } from '../directory/paths';
import { readStateFile, writeJsonFile } from '../directory/stateFile';
import { ConnectorError } from '../errors';
import { formatList } from '../formatting';
import type { Host } from '../Host';
import { questionSchema } from './Question';
import { type AnswerOverrides, Questionnaire } from './Questionnaire';

/** How long an open question or a single-use answer is kept while no file waits for it. */
const RETENTION_MS = 7 * millisecondsInDay;

const storedQuestionSchema = questionSchema.extend({
  askedAt: z.string(),
  answer: z.string().optional(),
});
export type StoredQuestion = z.infer<typeof storedQuestionSchema>;

interface StoreContext {
  paths: Paths;
  host: Pick<Host, 'getCurrentTime'>;
}

export function hasRememberedAnswer({ answer, choices, typedValue }: StoredQuestion): boolean {
  const option = choices.find(({ value }) => value === answer) ?? typedValue;
  return answer !== undefined && !option?.isSingleUse;
}

/** The questions and answers in questions.json. Change it only while the directory is locked. */
export class QuestionStore {
  private constructor(
    private readonly context: StoreContext,
    private questions: StoredQuestion[],
  ) {}

  static async load(context: StoreContext): Promise<QuestionStore> {
    const questions = await readStateFile(context.paths.questionsFile, storedQuestionSchema);
    return new QuestionStore(context, questions);
  }

  listQuestions(): StoredQuestion[] {
    return this.questions;
  }

  listRememberedQuestions(): StoredQuestion[] {
    return this.questions.filter(hasRememberedAnswer);
  }

  isOpen(id: string): boolean {
    return this.questions.some((question) => question.id === id && question.answer === undefined);
  }

  createQuestionnaire(answerOverrides?: AnswerOverrides): Questionnaire {
    const answersById = new Map(this.questions.map(({ id, answer }) => [id, answer]));
    return new Questionnaire(answersById, answerOverrides);
  }

  /** Stores the open questions of `questionnaire`, so that `saveAnswer` accepts their ids. */
  async saveOpenQuestions(questionnaire: Questionnaire): Promise<void> {
    const askedAt = this.context.host.getCurrentTime().toISOString();
    const questionsById = new Map(this.questions.map((question) => [question.id, question]));
    for (const question of questionnaire.listOpenQuestions()) {
      questionsById.set(question.id, { ...question, askedAt });
    }
    await this.replaceQuestions([...questionsById.values()]);
  }

  /** Answers an open question, or replaces a remembered answer. */
  async saveAnswer(id: string, text: string): Promise<void> {
    const question = this.questions.find((candidate) => candidate.id === id);
    if (!question) {
      throw new ConnectorError(`There is no question ${id}. Run questions to list them.`);
    }
    const values = question.choices.map(({ value }) => value);
    const choice = values.includes(text)
      ? text
      : values.find((value) => value.toLowerCase() === text.toLowerCase());
    if (choice === undefined && !question.typedValue) {
      throw new ConnectorError(`The answer must be ${formatList(values, 'disjunction')}.`);
    }
    await this.replaceQuestions(
      this.questions.with(this.questions.indexOf(question), {
        ...question,
        answer: choice ?? text,
      }),
    );
  }

  /** The next file or export that raises the question asks it again. */
  async removeQuestion(id: string): Promise<void> {
    await this.replaceQuestions(this.questions.filter((question) => question.id !== id));
  }

  /** Call it once the work of `questionnaire` is complete, so that a confirmation applies once. */
  async discardSingleUseAnswers({ singleUseIds }: Questionnaire): Promise<void> {
    await this.replaceQuestions(this.questions.filter(({ id }) => !singleUseIds.has(id)));
  }

  /** Discards `closedIds` and expired questions, except `referencedIds` and remembered answers. */
  async discardQuestions(closedIds: string[], referencedIds: string[]): Promise<void> {
    const oldestTimeMs = this.context.host.getCurrentTime().getTime() - RETENTION_MS;
    const isObsolete = ({ id, askedAt }: StoredQuestion): boolean =>
      !referencedIds.includes(id) && (closedIds.includes(id) || Date.parse(askedAt) < oldestTimeMs);
    await this.replaceQuestions(
      this.questions.filter((question) => hasRememberedAnswer(question) || !isObsolete(question)),
    );
  }

  private async replaceQuestions(questions: StoredQuestion[]): Promise<void> {
    if (isEqual(questions, this.questions)) return;
    await writeJsonFile(this.context.paths.questionsFile, questions);
    this.questions = questions;
  }
}
