import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type AvatarProps = { firstName: string; lastName: string; isLarge?: boolean };

export function Avatar({ firstName, lastName, isLarge = false }: AvatarProps): ReactNode {
  const initials = [firstName, lastName].map((name) => [...name][0]).join('');
  const size = isLarge ? 56 : 44;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Text
        variant={isLarge ? 'title' : 'body'}
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
