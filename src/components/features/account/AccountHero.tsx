import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GradientView } from '@/components/ui/GradientView';
import { Illustration } from '@/components/ui/Illustration';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { ILLUSTRATIONS } from '@/constants/illustrations';

/** Below this window height, the full-size hero would push "Log in" off the screen. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function AccountHero(): ReactNode {
  const scale = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT ? 0.5 : 1;
  return (
    <GradientView
      className="flex-row items-center justify-center gap-1 rounded-sheet"
      style={{ height: 176 * scale }}
    >
      <View className="mt-5 -rotate-6">
        <Illustration source={FOOD_ILLUSTRATIONS.sandwich.source} size={80 * scale} />
      </View>
      <Illustration source={ILLUSTRATIONS.backpack} size={128 * scale} />
      <View className="mt-4 rotate-12">
        <Illustration source={FOOD_ILLUSTRATIONS.juice.source} size={80 * scale} />
      </View>
    </GradientView>
  );
}
