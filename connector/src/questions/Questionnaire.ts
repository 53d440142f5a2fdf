import { hash } from 'node:crypto';

import { uniq } from 'es-toolkit/array/uniq';
import { pick } from 'es-toolkit/object/pick';

import { CellError } from '../values/CellError';
import {
  type Question,
  type QuestionDraft,
  type QuestionKey,
  UnansweredQuestionError,
} from './Question';

const ID_HASH_LENGTH = 8;

/** Answers that are not stored, by question id or by topic. */
export type AnswerOverrides = Partial<Record<string, string>>;

function getQuestionId({ topic, subject }: QuestionKey): string {
  return `${topic}-${hash('sha256', JSON.stringify(subject).normalize()).slice(0, ID_HASH_LENGTH)}`;
}

/** Resolves the questions of one file or export from stored answers, and collects the open ones. */
export class Questionnaire {
  /** The ids of the single-use answers that have been read. */
  readonly singleUseIds = new Set<string>();
  private readonly openQuestionsById = new Map<string, Question>();

  constructor(
    private readonly answersById: ReadonlyMap<string, string | undefined>,
    private readonly answerOverrides: AnswerOverrides = {},
  ) {}

  /** Returns an answer without opening a question. */
  findAnswer(key: QuestionKey): string | undefined {
    const id = getQuestionId(key);
    return this.answerOverrides[id] ?? this.answerOverrides[key.topic] ?? this.answersById.get(id);
  }

  /** Returns the answer, or opens the question and throws an UnansweredQuestionError. */
  requireAnswer<Answer extends string>(draft: QuestionDraft<Answer>): Answer {
    const text = this.findAnswer(draft);
    const option = draft.choices.find(({ value }) => value === text) ?? draft.typedValue;
    if (text === undefined || !option) throw new UnansweredQuestionError(this.openQuestion(draft));

    try {
      const answer = 'value' in option ? option.value : option.parse(text);
      if (option.isSingleUse) this.singleUseIds.add(getQuestionId(draft));
      return answer;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const repeatedText = `The answer "${text}" ${error.message}. ${draft.text}`;
      throw new UnansweredQuestionError(this.openQuestion({ ...draft, text: repeatedText }));
    }
  }

  /** Returns the answer, or opens the question and returns undefined. */
  askQuestion<Answer extends string>(draft: QuestionDraft<Answer>): Answer | undefined {
    try {
      return this.requireAnswer(draft);
    } catch (error) {
      if (error instanceof UnansweredQuestionError) return undefined;
      throw error;
    }
  }

  listOpenQuestions(): Question[] {
    return [...this.openQuestionsById.values()].map((question) => ({
      ...question,
      rowNumbers: uniq(question.rowNumbers).sort((left, right) => left - right),
    }));
  }

  /** Returns an open question about the whole file. */
  findBlockingQuestion(): Question | undefined {
    return [...this.openQuestionsById.values()].find(({ scope }) => scope === 'file');
  }

  /** Opens `question` for `rows`. Opening it again adds to its rows. */
  addOpenQuestion(question: Omit<Question, 'rowNumbers'>, rows: { rowNumber: number }[]): Question {
    const openQuestion = this.openQuestionsById.get(question.id) ?? { ...question, rowNumbers: [] };
    for (const { rowNumber } of rows) openQuestion.rowNumbers.push(rowNumber);
    this.openQuestionsById.set(question.id, openQuestion);
    return openQuestion;
  }

  private openQuestion(draft: QuestionDraft<string>): Question {
    const { text, scope = 'file', rows = [], employeeNumber, records = [], choices } = draft;
    const typedValue = draft.typedValue && pick(draft.typedValue, ['label', 'isSingleUse']);
    const id = getQuestionId(draft);
    return this.addOpenQuestion(
      { id, text, scope, employeeNumber, records, choices, typedValue },
      rows,
    );
  }
}
