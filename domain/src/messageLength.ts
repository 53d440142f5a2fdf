export const MAX_MESSAGE_LENGTH = 1000;

/**
 * Counts the Unicode code points of the trimmed `body`, so that "😀" is 1 and not 2. Graphemes are
 * not an option: Hermes has no Intl.Segmenter, and the phone must count as the server does.
 */
export function countMessageCharacters(body: string): number {
  return Array.from(body.trim()).length;
}
