import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { MultiSelectChips } from '@/components/ui/MultiSelectChips';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/Switch';
import { TextButton } from '@/components/ui/TextButton';
import {
  DIETARY_TAG_LABELS,
  DIETARY_TAGS,
  MEAL_PERIOD_LABELS,
  MEAL_PERIODS,
} from '@/constants/labels';
import { countActiveFilters, EMPTY_MENU_FILTERS, type MenuFilters } from '@/lib/menu/menuFilters';
import { formatCount } from '@/lib/text';

import { AvoidedAllergenChips } from './AvoidedAllergenChips';

type MenuFilterSheetProps = {
  filters: MenuFilters;
  resultCount: number;
  onChange: (changes: Partial<MenuFilters>) => void;
  onClose: () => void;
};

export function MenuFilterSheet({
  filters,
  resultCount,
  onChange,
  onClose,
}: MenuFilterSheetProps): ReactNode {
  return (
    <Sheet
      title="Filters"
      titleAccessory={
        countActiveFilters(filters) > 0 && (
          <TextButton
            label="Reset"
            className="-my-2.5"
            onPress={() => onChange({ ...EMPTY_MENU_FILTERS, searchText: filters.searchText })}
          />
        )
      }
      footer={<Button label={`Show ${formatCount(resultCount, 'item')}`} onPress={onClose} />}
      onClose={onClose}
    >
      <Field label="Meal period">
        <View role="radiogroup" aria-label="Meal period" className="flex-row flex-wrap gap-x-2">
          {[null, ...MEAL_PERIODS].map((mealPeriod) => (
            <Chip
              key={mealPeriod ?? 'any'}
              label={mealPeriod === null ? 'Any' : MEAL_PERIOD_LABELS[mealPeriod]}
              isSelected={mealPeriod === filters.mealPeriod}
              onPress={() => onChange({ mealPeriod })}
            />
          ))}
        </View>
      </Field>
      <Field label="Diet">
        <MultiSelectChips
          options={DIETARY_TAGS}
          labels={DIETARY_TAG_LABELS}
          values={filters.dietaryTags}
          onChange={(dietaryTags) => onChange({ dietaryTags })}
        />
      </Field>
      <Field label="Allergens I avoid">
        <AvoidedAllergenChips />
      </Field>
      <View className="rounded-card bg-background px-3">
        <SwitchRow
          label="Hide what I avoid"
          description="Also hides items whose allergens aren't listed."
          value={filters.hidesAvoidedAllergens}
          onChange={(hidesAvoidedAllergens) => onChange({ hidesAvoidedAllergens })}
        />
      </View>
    </Sheet>
  );
}
