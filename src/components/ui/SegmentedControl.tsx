import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  /** `tab` switches the content below; `radio` sets a form value. */
  role?: 'tab' | 'radio';
  segments: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  role = 'tab',
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surfaceMuted px-1"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(segment.value)}
            className="grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-[9px] border px-0.5',
                isSelected ? 'border-border bg-surface' : 'border-surfaceMuted bg-surfaceMuted',
              )}
            >
              <Text
                variant="small"
                weight="semibold"
                color={isSelected ? 'infoText' : 'textTertiary'}
                className="text-center"
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
