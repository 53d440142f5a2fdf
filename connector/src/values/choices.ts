import { formatList } from '../formatting';
import { CellError } from './CellError';

const YES_PATTERN = /^(yes|y|true|1)$/i;
const NO_PATTERN = /^(no|n|false|0)$/i;

export function parseYesOrNo(text: string): boolean {
  if (YES_PATTERN.test(text)) return true;
  if (NO_PATTERN.test(text)) return false;
  throw new CellError('must be yes or no');
}

/** `choices` are in lower case. Any other text throws a CellError with `settingAdvice`. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
  settingAdvice?: string,
): (text: string) => Choice {
  return (text) => {
    const choice = choices.find((candidate) => candidate === text.toLowerCase());
    if (choice) return choice;
    throw new CellError(`must be ${formatList(choices, 'disjunction')}`, settingAdvice);
  };
}
