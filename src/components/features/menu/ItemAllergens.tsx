import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ALLERGEN_LABELS } from '@/constants/labels';
import { describeAllergens, listAvoidedAllergens } from '@/lib/menu/allergens';
import type { MenuItem } from '@/services/generated';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

/** Renders nothing for an item without a list, which `AllergenWarning` reports. */
export function AllergenList({ item }: { item: MenuItem }): ReactNode {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  if (item.allergens === null) return null;

  if (item.allergens.length === 0) {
    return (
      <Field label="Allergens">
        <Text variant="small" color="textTertiary">
          The cafeteria lists none of the nine major allergens. If you have an allergy, check with
          the staff.
        </Text>
      </Field>
    );
  }
  return (
    <Field label="Contains">
      <View className="flex-row flex-wrap gap-1.5">
        {item.allergens.map((allergen) => (
          <Pill
            key={allergen}
            label={ALLERGEN_LABELS[allergen]}
            tone={avoidedAllergens.includes(allergen) ? 'danger' : 'neutral'}
          />
        ))}
      </View>
    </Field>
  );
}

export function AllergenWarning({ item }: { item: MenuItem }): ReactNode {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  const matchedAllergens = listAvoidedAllergens(item, avoidedAllergens);
  if (item.allergens === null) {
    return (
      <Notice
        tone="warning"
        icon="help-circle"
        message="Allergens not listed. Ask the cafeteria staff."
      />
    );
  }
  if (matchedAllergens.length === 0) return null;
  return (
    <Notice tone="danger" message={`${describeAllergens(matchedAllergens)}, which you avoid.`} />
  );
}
