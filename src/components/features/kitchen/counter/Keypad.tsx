import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { appendDigit } from '@/lib/kitchen/pickupCounter';

import { useCounterSize } from './useCounterSize';

const FOUR_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['scan', '0', 'delete'],
];

const TWO_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'scan'],
];

const SIZES = {
  compact: { rows: TWO_ROWS, gapClass: 'gap-1', heightClass: 'min-h-11', textVariant: 'title' },
  medium: { rows: FOUR_ROWS, gapClass: 'gap-2', heightClass: 'min-h-[52px]', textVariant: 'title' },
  large: {
    rows: FOUR_ROWS,
    gapClass: 'gap-3',
    heightClass: 'min-h-[88px]',
    textVariant: 'display',
  },
} as const;

type KeypadProps = {
  digits: string;
  onChange: (digits: string) => void;
  onScanPress: () => void;
};

export function Keypad({ digits, onChange, onScanPress }: KeypadProps): ReactNode {
  const { rows, gapClass, heightClass, textVariant } = SIZES[useCounterSize()];
  const className = clsx('flex-1 items-center justify-center', heightClass);

  function renderKey(key: string): ReactNode {
    switch (key) {
      case 'scan':
        return (
          <PressableCard
            key={key}
            className={className}
            aria-label="Scan ticket"
            onPress={() => onScanPress()}
          >
            <Icon name="qr-code-outline" size={24} color="infoText" />
          </PressableCard>
        );
      case 'delete':
        return (
          <PressableCard
            key={key}
            className={className}
            aria-label="Delete digit"
            onPress={() => onChange(digits.slice(0, -1))}
          >
            <Icon name="backspace-outline" size={24} />
          </PressableCard>
        );
      default:
        return (
          <PressableCard
            key={key}
            className={className}
            onPress={() => onChange(appendDigit(digits, key))}
          >
            <Text variant={textVariant} weight="bold">
              {key}
            </Text>
          </PressableCard>
        );
    }
  }

  return (
    <View className={clsx('grow', gapClass)}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className={clsx('grow flex-row', gapClass)}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
