import { ALLERGEN_LABELS } from '@/constants/labels';
import { formatList } from '@/lib/text';
import type { Allergen, MenuItem } from '@/services/generated';

/** An empty result does not mean that `item` is free of them: its allergens may not be listed. */
export function listAvoidedAllergens(item: MenuItem, avoidedAllergens: Allergen[]): Allergen[] {
  return avoidedAllergens.filter((allergen) => item.allergens?.includes(allergen));
}

/** An item whose allergens are not listed may contain any of `avoidedAllergens`. */
export function mayContainAvoidedAllergen(item: MenuItem, avoidedAllergens: Allergen[]): boolean {
  return avoidedAllergens.some((allergen) => item.allergens?.includes(allergen) ?? true);
}

/** Formats "Contains soy and sesame". */
export function describeAllergens(allergens: Allergen[]): string {
  const names = allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase());
  return `Contains ${formatList(names)}`;
}
