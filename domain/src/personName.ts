import { formatList } from './listText';

export interface PersonName {
  firstName: string;
  /** Empty for a person with one name. */
  lastName: string;
}

export function formatFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`.trim();
}

export function formatInitials({ firstName, lastName }: PersonName): string {
  return [firstName, lastName].map(([initial = '']) => initial.toUpperCase()).join('');
}

/** Formats as "Jun Lee and Mia Rossi", or beyond `maxNameCount` people as "Jun Lee and 2 others". */
export function formatNames(people: PersonName[], maxNameCount = 12): string {
  const names = people.map(formatFullName);
  const listedNames = names.slice(0, maxNameCount - 1);
  const parts =
    names.length > maxNameCount
      ? [...listedNames, `${names.length - listedNames.length} others`]
      : names;
  return formatList(parts);
}
