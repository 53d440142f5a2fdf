import { z } from 'zod';

const answerOptionSchema = z.object({
  label: z.string(),
  /** The answer is discarded once it has been applied. By default it is remembered. */
  isSingleUse: z.boolean().optional(),
});
export type AnswerOption = z.infer<typeof answerOptionSchema>;

export const questionSchema = z.object({
  /** The topic and a hash of the subject, so the same ambiguity always has the same id. */
  id: z.string(),
  /** User-facing, and ends with a question mark. */
  text: z.string(),
  /** Until it is answered, `file` blocks the whole file and `rows` excludes only `rowNumbers`. */
  scope: z.enum(['file', 'rows']),
  rowNumbers: z.array(z.int()),
  /** Set when the answer decides who has this number. Its rows in other files wait too. */
  employeeNumber: z.string().optional(),
  /** A user-facing line for each stored record that the answer affects. */
  records: z.array(z.string()),
  /** A confirmation has the values `yes` and `no`. */
  choices: z.array(answerOptionSchema.extend({ value: z.string() })),
  /** Present when a value other than those of `choices` may be typed. */
  typedValue: answerOptionSchema.optional(),
});
export type Question = z.infer<typeof questionSchema>;

export interface QuestionKey {
  /** In kebab case, such as `mass-cancel`. */
  topic: string;
  /** JSON that determines where an answer applies again. */
  subject: unknown;
}

export interface QuestionDraft<Answer extends string> extends QuestionKey {
  text: string;
  /** Defaults to `file`. */
  scope?: Question['scope'];
  rows?: { rowNumber: number }[];
  employeeNumber?: string;
  records?: string[];
  choices: (AnswerOption & { value: Answer })[];
  /** `parse` throws a CellError to reject the text, and the question is then asked again. */
  typedValue?: AnswerOption & { parse: (text: string) => Answer };
}

/** Stops the work that depends on the answer to `question`. */
export class UnansweredQuestionError extends Error {
  constructor(readonly question: Question) {
    super(`Question ${question.id} has no answer`);
  }
}
