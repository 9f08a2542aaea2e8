import { formatCount, formatList } from '@/lib/text';
import type { MenuImportResult } from '@/services/generated';

export const IMPORT_OUTCOMES = ['added', 'changed', 'unchanged', 'skipped'] as const;

export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const OUTCOMES_BY_IMPORTANCE: ImportOutcome[] = ['added', 'changed', 'skipped', 'unchanged'];
const MAX_NAMED_CATEGORIES = 4;

export function countImportChanges(result: MenuImportResult): number {
  return result.added.length + result.changed.length;
}

export function getInitialOutcome(result: MenuImportResult): ImportOutcome {
  return OUTCOMES_BY_IMPORTANCE.find((outcome) => result[outcome].length > 0) ?? 'added';
}

/** Formats "6 new categories: Cakes, Pies, Bread, Coffee and 2 more". */
export function describeNewCategories(names: string[]): string {
  const remainingCount = names.length - MAX_NAMED_CATEGORIES;
  const entries =
    remainingCount > 0
      ? [...names.slice(0, MAX_NAMED_CATEGORIES), `${remainingCount} more`]
      : names;
  return `${formatCount(names.length, 'new category', 'new categories')}: ${formatList(entries)}`;
}

/** Formats "12 items added, 1 item changed and 2 rows skipped." */
export function summarizeImport({ added, changed, skipped }: MenuImportResult): string {
  const parts = [
    added.length > 0 && `${formatCount(added.length, 'item')} added`,
    changed.length > 0 && `${formatCount(changed.length, 'item')} changed`,
    skipped.length > 0 && `${formatCount(skipped.length, 'row')} skipped`,
  ].filter((part) => part !== false);
  return parts.length > 0 ? `${formatList(parts)}.` : 'The menu already matched this file.';
}
