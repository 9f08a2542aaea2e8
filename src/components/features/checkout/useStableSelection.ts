import { useState } from 'react';

type SelectionOptions<Value> = {
  /** A change discards the selection. */
  resetKey: string;
  availableValues: Value[];
  defaultValue: Value | null;
};

type Selection<Value> = { resetKey: string; value: Value | null; isExplicit: boolean };

/**
 * Follows `defaultValue` until the user selects a value. A selected value that becomes unavailable
 * stays selected, so that nobody sends an order for a period or time that they did not see.
 */
export function useStableSelection<Value extends string>({
  resetKey,
  availableValues,
  defaultValue,
}: SelectionOptions<Value>): [Value | null, (value: Value) => void] {
  const [selection, setSelection] = useState<Selection<Value>>({
    resetKey,
    value: null,
    isExplicit: false,
  });
  const isCurrent = selection.resetKey === resetKey;
  const isUnavailable = selection.value !== null && !availableValues.includes(selection.value);
  const isRetained = isCurrent && (selection.isExplicit || isUnavailable);

  const availableDefault = availableValues.find((value) => value === defaultValue) ?? null;
  if (!isRetained && (!isCurrent || selection.value !== availableDefault)) {
    setSelection({ resetKey, value: availableDefault, isExplicit: false });
  }

  return [
    isRetained ? selection.value : defaultValue,
    (value) => setSelection({ resetKey, value, isExplicit: true }),
  ];
}
