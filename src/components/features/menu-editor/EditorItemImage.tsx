import type { ReactNode } from 'react';

import { ItemImage } from '@/components/features/menu/ItemImage';
import type { Category, MenuItem } from '@/services/generated';

type EditorItemImageProps = {
  /** Without it, the picture is the category's. */
  item?: Pick<MenuItem, 'illustration' | 'photoId'>;
  category: Pick<Category, 'illustration'> | undefined;
  size?: number;
  isDimmed?: boolean;
};

/** Takes `category` as a prop, because ItemImage cannot find a hidden one in the public menu. */
export function EditorItemImage({
  item,
  category,
  size = 48,
  isDimmed,
}: EditorItemImageProps): ReactNode {
  const illustration = item?.illustration ?? category?.illustration ?? null;
  return (
    <ItemImage
      item={{ illustration, photoId: item?.photoId ?? null }}
      size={size}
      isDimmed={isDimmed}
    />
  );
}
