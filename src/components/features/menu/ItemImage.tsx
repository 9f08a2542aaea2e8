import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { getFoodIllustration } from '@/constants/foodIllustrations';
import { usePlatform } from '@/context/PlatformContext';
import { useTheme } from '@/context/ThemeContext';
import { useCategory, useMenuItem } from '@/hooks/useMenu';
import type { MenuItem } from '@/services/generated';

const ILLUSTRATION_SCALE = 0.7;
const MAX_LIST_PHOTO_SIZE = 100;

type ItemImageProps = {
  /** Undefined for an item that is no longer on the menu, which gets the plate. */
  item: (Pick<MenuItem, 'illustration' | 'photoId'> & { categoryId?: string }) | undefined;
  size: number;
  /** `tile` is a tinted square, `banner` fills the width, and `plain` has no tint. */
  variant?: 'tile' | 'banner' | 'plain';
  isDimmed?: boolean;
};

/** Shows the item's photo, else its illustration, else its category's. */
export function ItemImage({
  item,
  size,
  variant = 'tile',
  isDimmed = false,
}: ItemImageProps): ReactNode {
  const { colors } = useTheme();
  const { httpClient } = usePlatform();
  const category = useCategory(item?.categoryId);
  const { source, tint } = getFoodIllustration(item?.illustration ?? category?.illustration);
  const isPlain = variant === 'plain';
  const backgroundColor = colors[isDimmed ? 'surfaceMuted' : tint];
  const photoSize = size > MAX_LIST_PHOTO_SIZE ? 'detail' : 'list';

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-control"
      style={[
        { width: variant === 'banner' ? '100%' : size, height: size },
        !isPlain && { backgroundColor },
      ]}
    >
      <View className={clsx('flex-1 items-center justify-center', isDimmed && 'opacity-40')}>
        {/* The illustration stays under the photo, so it shows until the photo loads. */}
        <Illustration source={source} size={isPlain ? size : size * ILLUSTRATION_SCALE} />
        {item?.photoId ? (
          <Image
            source={httpClient.getUri({ url: `/photos/${item.photoId}/${photoSize}` })}
            recyclingKey={item.photoId}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
    </View>
  );
}

/** The picture of a cart or order line. */
export function LineImage({
  menuItemId,
  ...imageProps
}: Omit<ItemImageProps, 'item'> & { menuItemId: string | undefined }): ReactNode {
  return <ItemImage item={useMenuItem(menuItemId)} {...imageProps} />;
}
