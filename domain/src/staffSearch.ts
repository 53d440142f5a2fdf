import { formatFullName, type PersonName } from './personName';

/** Accents, in decomposed text, and apostrophes: "zoe obrien" finds Zoë O’Brien. */
export const IGNORED_SEARCH_CHARACTERS = /[\u0300-\u036f'‘’ʻʼ`´]/g;

/** Latin letters that Unicode does not decompose: "dang" finds Đặng. */
export const SEARCH_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

export function splitSearchWords(search: string): string[] {
  return search.trim().split(/\s+/);
}

export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_SEARCH_CHARACTERS, '')
    .replace(/[^ -~]/g, (letter) => SEARCH_REPLACEMENTS[letter] ?? letter);
}

/** Whether the name or the employee number of `employee` contains every word of `search`. */
export function matchesStaffSearch(
  employee: PersonName & { externalId: string },
  search: string,
): boolean {
  const searchedText = normalizeSearchText(`${formatFullName(employee)} ${employee.externalId}`);
  return splitSearchWords(normalizeSearchText(search)).every((word) => searchedText.includes(word));
}
