import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

type MultiSelectChipsProps<Value extends string> = PropsWithChildren<{
  options: readonly Value[];
  labels: Record<Value, string>;
  values: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => void;
}>;

export function MultiSelectChips<Value extends string>({
  options,
  labels,
  values,
  onChange,
  children,
}: MultiSelectChipsProps<Value>): ReactNode {
  function toggleOption(toggled: Value): void {
    onChange(
      values.includes(toggled)
        ? values.filter((value) => value !== toggled)
        : options.filter((option) => option === toggled || values.includes(option)),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={labels[option]}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
      {children}
    </View>
  );
}
