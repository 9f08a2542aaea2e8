import { useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { useScrollIntoView } from '@/context/ScrollContext';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to a form value. A failed submit focuses it if it has the first error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange, onBlur } = field;
  const inputRef = useRef<TextInput>(null);
  const scrollIntoView = useScrollIntoView();

  useImperativeHandle(fieldRef, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollIntoView(inputRef.current);
    },
  }));

  return (
    <TextField
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
