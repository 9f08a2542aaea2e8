import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { Field, type FieldProps } from './Field';

export type TextFieldProps = Omit<TextInputProps, 'onFocus'> & FieldProps & { label: string };

export function TextField({
  label,
  labelDetail,
  hint,
  errorMessage,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <Field
      label={label}
      labelDetail={labelDetail}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
    >
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textTertiary}
        style={{ color: colors.text }}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'rounded-control border-[1.5px] bg-surface px-3.5 py-3 font-regular text-[16px] outline-none',
          inputProps.multiline ? 'min-h-24' : 'min-h-12',
          errorMessage === undefined ? validBorderClass : 'border-dangerText',
        )}
        {...inputProps}
      />
    </Field>
  );
}
