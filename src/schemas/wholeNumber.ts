/** Accepts digits only, so "1e3", "-1" and "2.5" are all rejected. */
export function isWholeNumberInRange(text: string, minimum: number, maximum: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
}
