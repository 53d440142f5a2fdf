import { formatFullName, type PersonName } from './personName';
import type { PublishedEmployee } from './schemas/employee';

const IDENTIFYING_FIELDS = ['email', 'phone', 'bankLast4'] as const;

type Employment = Pick<PublishedEmployee, 'employmentEndDate'>;
type Person = PersonName &
  Employment &
  Pick<PublishedEmployee, (typeof IDENTIFYING_FIELDS)[number]>;

/** Drops letter case, Latin accents, spaces and punctuation. */
function toComparableText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’.,-]/g, '');
}

function isSameText(left: string, right: string): boolean {
  return toComparableText(left) === toComparableText(right);
}

export function hasSameName(left: PersonName, right: PersonName): boolean {
  return isSameText(formatFullName(left), formatFullName(right));
}

function hasLeft({ employmentEndDate }: Employment, today: string): boolean {
  return (employmentEndDate ?? today) < today;
}

/**
 * Whether `row` can be taken to describe `known` without a confirmation. With a new last name, one of
 * the identifying fields that both have must be equal. If they have none in common, `known` must not
 * be a former employee whose `employmentEndDate` is missing from `row`.
 */
export function isSamePerson(known: Person, row: Person, today: string): boolean {
  if (hasSameName(known, row)) return true;
  if (!isSameText(known.firstName, row.firstName)) return false;

  const fieldMatches = IDENTIFYING_FIELDS.flatMap((field) =>
    known[field] && row[field] ? isSameText(known[field], row[field]) : [],
  );
  if (fieldMatches.length > 0) return fieldMatches.includes(true);
  return !hasLeft(known, today) || row.employmentEndDate === known.employmentEndDate;
}

/** Whether `after` removes the end date of `before`, or extends an employment that has ended. */
export function isReinstatement(before: Employment, after: Employment, today: string): boolean {
  if (!before.employmentEndDate) return false;
  return !after.employmentEndDate || (hasLeft(before, today) && !hasLeft(after, today));
}
