import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import {
  describeAllergens,
  listAvoidedAllergens,
  mayContainAvoidedAllergen,
} from '@/lib/menu/allergens';
import type { MenuItem } from '@/services/generated';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

/** Warns a student who avoids allergens that `item` contains one, or has no list. */
export function AllergenFlag({ item }: { item: MenuItem }): ReactNode {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  if (!mayContainAvoidedAllergen(item, avoidedAllergens)) return null;
  if (item.allergens === null) {
    return <Pill tone="warning" icon="help-circle" label="Allergens not listed" />;
  }

  const label = describeAllergens(listAvoidedAllergens(item, avoidedAllergens));
  return <Pill tone="danger" icon="alert-circle" label={label} />;
}
