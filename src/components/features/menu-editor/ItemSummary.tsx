import type { ReactNode } from 'react';

import { isItemHidden } from '@/lib/manage/menuEditorRows';
import type { Category, MenuItem } from '@/services/generated';

import { EditorItemImage } from './EditorItemImage';
import { EntrySummary } from './EntrySummary';

type ItemSummaryProps = { item: MenuItem; category: Category; detail: string; isSoldOut?: boolean };

export function ItemSummary({
  item,
  category,
  detail,
  isSoldOut = item.soldOut,
}: ItemSummaryProps): ReactNode {
  const isHidden = isItemHidden(item, category);
  return (
    <EntrySummary
      image={<EditorItemImage item={item} category={category} isDimmed={isSoldOut || isHidden} />}
      name={item.name}
      detail={detail}
      isHidden={isHidden}
      isSoldOut={isSoldOut}
    />
  );
}
