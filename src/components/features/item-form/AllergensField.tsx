import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { MultiSelectChips } from '@/components/ui/MultiSelectChips';
import { ALLERGEN_LABELS, ALLERGENS } from '@/constants/labels';

import type { ItemFormControl } from './types';

export function AllergensField({ control }: { control: ItemFormControl }): ReactNode {
  const { value: allergens, onChange } = useController({ control, name: 'allergens' }).field;
  const hasNoAllergens = allergens?.length === 0;

  return (
    <Field
      label="Contains"
      hint={
        allergens === null ? 'With nothing chosen, students see “Allergens not listed”.' : undefined
      }
    >
      <MultiSelectChips
        options={ALLERGENS}
        labels={ALLERGEN_LABELS}
        values={allergens ?? []}
        // Deselecting the last allergen must not declare the item free of them all.
        onChange={(selected) => onChange(selected.length > 0 ? selected : null)}
      >
        <Chip
          role="checkbox"
          label="None of these"
          isSelected={hasNoAllergens}
          onPress={() => onChange(hasNoAllergens ? null : [])}
        />
      </MultiSelectChips>
    </Field>
  );
}
