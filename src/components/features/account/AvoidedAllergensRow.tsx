import { useState, type ReactNode } from 'react';

import { AvoidedAllergensSheet } from '@/components/features/menu/AvoidedAllergensSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ALLERGEN_LABELS } from '@/constants/labels';
import type { Allergen } from '@/services/generated';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

/** Formats "None", "Sesame" or "Milk +2". */
function summarizeAllergens([firstAllergen, ...otherAllergens]: Allergen[]): string {
  if (!firstAllergen) return 'None';
  const label = ALLERGEN_LABELS[firstAllergen];
  return otherAllergens.length > 0 ? `${label} +${otherAllergens.length}` : label;
}

export function AvoidedAllergensRow(): ReactNode {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="leaf-outline"
        title="Allergens I avoid"
        value={summarizeAllergens(avoidedAllergens)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AvoidedAllergensSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
