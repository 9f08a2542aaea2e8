import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from './Switch';

type FormSwitchRowProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  description: string;
};

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...textProps
}: FormSwitchRowProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...textProps} value={value} onChange={onChange} />;
}
