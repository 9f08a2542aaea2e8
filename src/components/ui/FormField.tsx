import { useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { View } from 'react-native';

import { useScrollIntoView } from '@/context/ScrollContext';

import { Field, type FieldProps } from './Field';

type FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: Name;
  renderControl: (
    value: FieldPathValue<Values, Name>,
    onChange: (value: FieldPathValue<Values, Name>) => void,
  ) => ReactNode;
};

/** Binds any control to a form value. A failed submit scrolls to it if it has the first error. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  renderControl,
  ...fieldProps
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();

  useImperativeHandle(fieldRef, () => ({ focus: () => scrollIntoView(viewRef.current) }));

  return (
    <Field ref={viewRef} errorMessage={fieldState.error?.message} {...fieldProps}>
      {renderControl(value, onChange)}
    </Field>
  );
}
