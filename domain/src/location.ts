/** Two locations are the same if their keys are: letter case and spaces do not count. */
export function toLocationKey(location: string): string {
  return location.toLowerCase().replace(/ /g, '');
}

export function includesLocation(locations: readonly string[], location: string): boolean {
  return locations.some((other) => toLocationKey(other) === toLocationKey(location));
}

/** Formats as "Airport, Harbour St and The Wharf". Hermes has no `Intl.ListFormat`. */
export function formatLocations(locations: readonly string[]): string {
  if (locations.length <= 1) return locations.join('');
  return `${locations.slice(0, -1).join(', ')} and ${locations.at(-1)}`;
}

/** Completes the user-facing "Manages …". */
export function describeManagedLocations(managedLocations: readonly string[]): string {
  return formatLocations(managedLocations) || 'the whole business';
}
