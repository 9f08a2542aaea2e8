import type { ReactNode } from 'react';

import { FieldRow } from '@/components/ui/FieldRow';
import { FormField } from '@/components/ui/FormField';
import { FormTextField } from '@/components/ui/FormTextField';
import { MultiSelectChips } from '@/components/ui/MultiSelectChips';
import {
  DIETARY_TAG_LABELS,
  DIETARY_TAGS,
  MEAL_PERIOD_LABELS,
  MEAL_PERIODS,
} from '@/constants/labels';
import type { StaffMenu } from '@/services/generated';

import { AllergensField } from './AllergensField';
import { CategorySelect } from './CategorySelect';
import type { ItemFormControl } from './types';

type ItemFieldsProps = { control: ItemFormControl; menu: StaffMenu; onNameSubmit: () => void };

export function ItemFields({ control, menu, onNameSubmit }: ItemFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onNameSubmit}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="price"
          label="Price"
          placeholder="$0.00"
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="dailyStock"
          label="Portions a day"
          placeholder="No limit"
          keyboardType="number-pad"
          returnKeyType="done"
        />
      </FieldRow>
      <FormField
        control={control}
        name="categoryId"
        label="Category"
        renderControl={(value, onChange) => (
          <CategorySelect menu={menu} value={value} onChange={onChange} />
        )}
      />
      <FormField
        control={control}
        name="mealPeriods"
        label="Served at"
        renderControl={(values, onChange) => (
          <MultiSelectChips
            options={MEAL_PERIODS}
            labels={MEAL_PERIOD_LABELS}
            values={values}
            onChange={onChange}
          />
        )}
      />
      <AllergensField control={control} />
      <FormField
        control={control}
        name="dietaryTags"
        label="Diet"
        renderControl={(values, onChange) => (
          <MultiSelectChips
            options={DIETARY_TAGS}
            labels={DIETARY_TAG_LABELS}
            values={values}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      <FormTextField
        control={control}
        name="calories"
        label="Calories (optional)"
        keyboardType="number-pad"
        returnKeyType="done"
      />
    </>
  );
}
