import { formatList } from './listText';

/** Two locations are the same if their keys are: letter case and spaces do not count. */
export function toLocationKey(location: string): string {
  return location.toLowerCase().replace(/ /g, '');
}

export function includesLocation(locations: readonly string[], location: string): boolean {
  return locations.some((other) => toLocationKey(other) === toLocationKey(location));
}

/** Completes the user-facing "Manages …". */
export function describeManagedLocations(managedLocations: readonly string[]): string {
  return formatList(managedLocations) || 'the whole business';
}
