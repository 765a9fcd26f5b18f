export type SearchIndex<Item> = { item: Item; text: string }[];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’ʼ`]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes case, accents and apostrophes. NFD also reduces ё to е. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

export function splitSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

/** Normalizes each item once, so that a keystroke costs only substring checks. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));
}

/** Returns the items that contain every term of `query`, in their original order. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const terms = splitSearchTerms(query);
  return index
    .filter((entry) => terms.every((term) => entry.text.includes(term)))
    .map((entry) => entry.item);
}
