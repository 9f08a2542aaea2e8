/** Characters that Unicode decomposition leaves unchanged. */
const PLAIN_CHARACTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', '’': "'" };

function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (character) => PLAIN_CHARACTERS[character] ?? character);
}

/** Keeps the entries whose text contains every word of `query`, ignoring case and accents. */
export function filterBySearch<Entry>(
  entries: Entry[],
  query: string,
  getText: (entry: Entry) => string,
): Entry[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = normalizeForSearch(getText(entry));
    return words.every((word) => text.includes(word));
  });
}
