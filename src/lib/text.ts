/** Counts as the server does. `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Formats 1318 as "1,318". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats "1 order" or "1,318 orders". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "soy", "soy and wheat" or "soy, wheat and sesame". Hermes has no Intl.ListFormat. */
export function formatList(values: readonly string[]): string {
  if (values.length < 2) return values.join('');
  return `${values.slice(0, -1).join(', ')} and ${values.at(-1)}`;
}
