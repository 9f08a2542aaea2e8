import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { MultiSelectChips } from '@/components/ui/MultiSelectChips';
import { ALLERGEN_LABELS, ALLERGENS } from '@/constants/labels';
import { selectAvoidedAllergens, updatePreferences } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

/** Saves each change at once, so that dismissing the surrounding sheet loses nothing. */
export function AvoidedAllergenChips(): ReactNode {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  const dispatch = useDispatch();
  return (
    <MultiSelectChips
      options={ALLERGENS}
      labels={ALLERGEN_LABELS}
      values={avoidedAllergens}
      onChange={(values) => dispatch(updatePreferences({ avoidedAllergens: values }))}
    />
  );
}
