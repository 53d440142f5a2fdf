/** Two locations are the same if their keys are: letter case and spaces do not count. */
export function toLocationKey(location: string): string {
  return location.toLowerCase().replace(/ /g, '');
}

export function includesLocation(locations: readonly string[], location: string): boolean {
  return locations.some((other) => toLocationKey(other) === toLocationKey(location));
}
