import { useDrawerStatus } from '@react-navigation/drawer';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

type DrawerRowProps = {
  label: string;
  illustration: number;
  isCurrent?: boolean;
  onPress: () => void;
};

export function DrawerRow({
  label,
  illustration,
  isCurrent = false,
  onPress,
}: DrawerRowProps): ReactNode {
  const isDrawerOpen = useDrawerStatus() === 'open';
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isCurrent }}
      // A closed drawer stays mounted off screen, where its rows must not take keyboard focus.
      disabled={!isDrawerOpen}
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-row items-center gap-3.5 rounded-control px-3.5 py-2 active:opacity-60',
        isCurrent ? 'bg-info' : 'bg-surface',
      )}
    >
      <Illustration source={illustration} size={32} />
      <Text weight="semibold" color={isCurrent ? 'infoText' : 'text'} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
