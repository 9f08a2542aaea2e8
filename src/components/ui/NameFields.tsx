import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from './FormTextField';
import { FIRST_NAME_INPUT_PROPS, LAST_NAME_INPUT_PROPS } from './inputProps';

type NameFieldsProps<Values extends FieldValues, Output> = Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'setFocus'
> & {
  /** `next` is the field that the last name's return key focuses. */
  paths: Record<'first' | 'last' | 'next', FieldPathByValue<Values, string>>;
};

export function NameFields<Values extends FieldValues, Output>({
  control,
  setFocus,
  paths,
}: NameFieldsProps<Values, Output>): ReactNode {
  return (
    <View className="flex-row gap-3">
      <FormTextField
        control={control}
        name={paths.first}
        {...FIRST_NAME_INPUT_PROPS}
        onSubmitEditing={() => setFocus(paths.last)}
        className="flex-1"
      />
      <FormTextField
        control={control}
        name={paths.last}
        {...LAST_NAME_INPUT_PROPS}
        onSubmitEditing={() => setFocus(paths.next)}
        className="flex-1"
      />
    </View>
  );
}
