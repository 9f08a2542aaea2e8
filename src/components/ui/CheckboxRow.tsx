import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type CheckboxRowProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function CheckboxRow({ label, value, onChange }: CheckboxRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          value ? 'border-primary bg-primary' : 'border-neutralIndicator bg-surface',
        )}
      >
        {value && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
