const PRICE_PATTERN = /^\$?\s*(\d*)(?:[.,](\d{0,2}))?$/;

/** Parses "3.5", "$3.50" or "3,50" with integer arithmetic. Returns null for any other text. */
export function parsePriceCents(text: string): number | null {
  const [, dollars = '', cents = ''] = PRICE_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && cents === '') return null;
  return Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
}
