import {
  normalizeWeekdays,
  type Weekday,
  WEEKDAY_NAMES,
  WEEKDAYS,
} from '@shiftlark/domain/weekdays';

import { CellError } from './CellError';

const EVERY_DAY_PATTERN = /^(all|all days|daily|every ?day)$/i;
const RANGE_SEPARATOR_PATTERN = /\s*[-–]\s*|\s+(?:to|through|thru)\s+/g;
const LIST_SEPARATOR_PATTERN = /[\s,;/&+|]+/;
const FILLER_WORDS = ['', 'and', 'every', 'each', 'on'];
const INVALID_MESSAGE = 'must be days of the week, such as Tue, Thu or Mon-Fri';

/** One letter is ambiguous, as T and S each start two days. */
function parseWeekday(word: string): Weekday {
  const prefix = word.replace(/s$/, '');
  const weekday = WEEKDAYS.find((day) => WEEKDAY_NAMES[day].toLowerCase().startsWith(prefix));
  if (!weekday || prefix.length < 2) throw new CellError(INVALID_MESSAGE);
  return weekday;
}

/** Two days with a dash are a range, which may cross Sunday. Any other number of days is a list. */
function parseTerm(term: string): Weekday[] {
  if (/^weekdays?$/.test(term)) return parseTerm('mon-fri');
  if (/^weekends?$/.test(term)) return parseTerm('sat-sun');
  const weekdays = term.split('-').map(parseWeekday);
  const [first, last, third] = weekdays;
  if (!first || !last || third) return weekdays;

  const laterDays = [...WEEKDAYS, ...WEEKDAYS].slice(WEEKDAYS.indexOf(first));
  return laterDays.slice(0, laterDays.indexOf(last) + 1);
}

/** Parses text such as "Tue, Thu", "Tuesdays and Thursdays" or "Mon-Fri". Every day is null. */
export function parseWeekdays(text: string): Weekday[] | null {
  if (EVERY_DAY_PATTERN.test(text)) return null;
  const terms = text
    .toLowerCase()
    .replaceAll(/[\s.]+/g, ' ')
    .replaceAll(RANGE_SEPARATOR_PATTERN, '-')
    .split(LIST_SEPARATOR_PATTERN)
    .filter((term) => !FILLER_WORDS.includes(term));
  const weekdays = normalizeWeekdays(terms.flatMap(parseTerm));
  if (weekdays.length === 0) throw new CellError(INVALID_MESSAGE);
  return weekdays.length < WEEKDAYS.length ? weekdays : null;
}
