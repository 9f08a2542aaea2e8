/** Characters that Unicode decomposition leaves unchanged. */
const PLAIN_CHARACTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', '’': "'" };

const NON_ASCII_CHARACTER = /[^ -~]/gu;

function removeAccents(character: string): string {
  return PLAIN_CHARACTERS[character] ?? character.normalize('NFD').replace(/\p{M}/gu, '');
}

function normalizeForSearch(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTER, removeAccents);
}

/** Keeps the entries whose text contains every word of `searchText`, ignoring case and accents. */
export function filterBySearch<Entry>(
  entries: Entry[],
  searchText: string,
  getText: (entry: Entry) => string,
): Entry[] {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = normalizeForSearch(getText(entry));
    return words.every((word) => text.includes(word));
  });
}
