/** Formats as "Airport, Harbour St and The Wharf". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
