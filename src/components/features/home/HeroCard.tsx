import { clsx } from 'clsx';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ItemImage } from '@/components/features/menu/ItemImage';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

type HeroCardProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  actionLabel: string;
  imageItem: ComponentProps<typeof ItemImage>['item'];
  onPress: () => void;
}>;

/** `children` are the pills above the title. */
export function HeroCard({
  title,
  subtitle,
  actionLabel,
  imageItem,
  onPress,
  children,
}: HeroCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-80">
      <GradientView className="min-h-[168px] flex-row items-center gap-2 rounded-sheet p-[18px] pr-3">
        <View
          className={clsx(
            'absolute h-56 w-56 rounded-full bg-heroHighlight',
            isNarrow ? '-right-24' : '-right-14',
          )}
        />
        <View className="flex-1 gap-1">
          <View className="mb-1 flex-row flex-wrap gap-1.5">{children}</View>
          <Text variant="title" color="onPrimary" numberOfLines={3} style={{ fontSize: 22 }}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="small" color="onPrimary">
              {subtitle}
            </Text>
          )}
          <View className="mt-1 flex-row items-center gap-2">
            <Text variant="title" color="onPrimary" isTabular className="shrink">
              {actionLabel}
            </Text>
            <Icon name="arrow-forward-circle" size={26} color="onPrimary" />
          </View>
        </View>
        <ItemImage item={imageItem} variant="plain" size={isNarrow ? 92 : 136} />
      </GradientView>
    </Pressable>
  );
}
