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
