import { minutesInHour } from 'date-fns/constants';
import { round } from 'es-toolkit/math/round';

import { CellError } from './CellError';

const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const SCIENTIFIC_NOTATION_PATTERN = /^-?\d([.,]\d+)?E[+-]\d+$/i;
const CURRENCY_SYMBOL = /[A-Z]{0,3}\p{Sc}/u;
const NEGATIVE_PATTERN = /^[-−](.*)$|^(.*)-$|^\((.*)\)$/;
const DURATION_PATTERN = /^(?<sign>-?)(?<hours>\d{1,6}):(?<minutes>[0-5]\d)(:00)?$/;
const HOURS_DECIMAL_PLACES = 4;
const MAGNITUDE_PATTERNS = {
  '.': /^(?<whole>\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.(?<fraction>\d+))?$/,
  ',': /^(?<whole>\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,(?<fraction>\d+))?$/,
};

function matchDecimal(text: string, decimalMark: DecimalMark): string | undefined {
  const signedText = text.replace(CURRENCY_SYMBOL, '').trim();
  const magnitude = signedText.replace(NEGATIVE_PATTERN, '$1$2$3').trim();
  const { whole = '', fraction } = MAGNITUDE_PATTERNS[decimalMark].exec(magnitude)?.groups ?? {};
  if (!whole && !fraction) return undefined;

  const sign = NEGATIVE_PATTERN.test(signedText) && /[1-9]/.test(magnitude) ? '-' : '';
  const wholeDigits = BigInt(whole.replaceAll(/\D/g, ''));
  return `${sign}${wholeDigits}${fraction ? `.${fraction}` : ''}`;
}

/** Returns the decimal mark that `texts` prove, or null when they prove neither or both. */
export function inferDecimalMark(texts: string[]): DecimalMark | null {
  const provenMarks = new Set(
    texts.flatMap((text) => {
      const possibleMarks = DECIMAL_MARKS.filter((mark) => matchDecimal(text, mark));
      return possibleMarks.length === 1 ? possibleMarks : [];
    }),
  );
  const [decimalMark = null] = provenMarks;
  return provenMarks.size === 1 ? decimalMark : null;
}

/**
 * Returns a decimal string with the decimal places of `text`. While `decimalMark` is null, only a
 * text that has one possible value is accepted.
 */
export function parseDecimal(
  text: string,
  { decimalMark }: { decimalMark: DecimalMark | null },
): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError('is in scientific notation, which rounds it. Format the column as numbers');
  }
  const marks = decimalMark ? [decimalMark] : DECIMAL_MARKS;
  const [value, otherValue = value] = marks.flatMap((mark) => matchDecimal(text, mark) ?? []);
  if (value === undefined) throw new CellError('is not a number. Write it like 1680.50');
  if (value !== otherValue) {
    throw new CellError(
      `could mean ${value} or ${otherValue}. Write it with two or four decimal places`,
    );
  }
  return value;
}

/** Returns decimal hours. Also reads hours and minutes: `7:30` is 7.5. */
export function parseHours(text: string, context: { decimalMark: DecimalMark | null }): string {
  const { sign, hours, minutes } = DURATION_PATTERN.exec(text)?.groups ?? {};
  if (hours === undefined) {
    if (!text.includes(':')) return parseDecimal(text, context);
    throw new CellError('is not a number of hours. Write seven and a half as 7.5 or 7:30');
  }
  const magnitude = round(Number(hours) + Number(minutes) / minutesInHour, HOURS_DECIMAL_PLACES);
  return String(sign ? -magnitude : magnitude);
}
