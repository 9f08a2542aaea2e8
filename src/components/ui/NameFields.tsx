import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { NAME_INPUT_PROPS } from './inputProps';

type NameFieldsProps<Values extends FieldValues, Output> = Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'setFocus'
> & {
  /** `next` is the field that the last name's return key focuses. */
  paths: Record<'first' | 'last' | 'next', FieldPathByValue<Values, string>>;
  isAutofillEnabled?: boolean;
};

export function NameFields<Values extends FieldValues, Output>({
  control,
  setFocus,
  paths,
  isAutofillEnabled = true,
}: NameFieldsProps<Values, Output>): ReactNode {
  return (
    <FieldRow>
      <FormTextField
        control={control}
        name={paths.first}
        label="First name"
        {...NAME_INPUT_PROPS}
        autoComplete={isAutofillEnabled ? 'given-name' : 'off'}
        onSubmitEditing={() => setFocus(paths.last)}
      />
      <FormTextField
        control={control}
        name={paths.last}
        label="Last name"
        {...NAME_INPUT_PROPS}
        autoComplete={isAutofillEnabled ? 'family-name' : 'off'}
        onSubmitEditing={() => setFocus(paths.next)}
      />
    </FieldRow>
  );
}
