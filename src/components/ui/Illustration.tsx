import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A decorative bundled picture. */
export function Illustration({ source, size }: { source: number; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image source={source} contentFit="contain" style={{ width: size, height: size }} />
    </View>
  );
}
