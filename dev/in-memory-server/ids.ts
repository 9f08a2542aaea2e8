const ID_PREFIXES = { category: 1, item: 2, special: 3, user: 4, generated: 5 };

let generatedIdCount = 0;

/** Builds a UUID that is the same after a reload, so that a stored cart stays valid. */
export function buildId(kind: keyof typeof ID_PREFIXES, index: number): string {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function generateId(): string {
  generatedIdCount += 1;
  return buildId('generated', generatedIdCount);
}
