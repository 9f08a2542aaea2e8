import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientView } from '@/components/ui/GradientView';
import { Illustration } from '@/components/ui/Illustration';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';

export function AccountHero(): ReactNode {
  const scale = useIsShortLayout() ? 0.5 : 1;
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
