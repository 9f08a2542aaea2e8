import type { ReactNode } from 'react';

import { DeleteSheet } from '@/components/layout/DeleteSheet';
import { useDeleteMenuItem } from '@/hooks/useMenuItems';
import { useItemSpecials } from '@/hooks/useSpecials';
import { describeItemDeletion } from '@/lib/manage/specialsEditor';
import type { MenuItem } from '@/services/generated';

type DeleteItemSheetProps = { item: MenuItem; onDeleted: () => void; onClose: () => void };

export function DeleteItemSheet({ item, ...handlers }: DeleteItemSheetProps): ReactNode {
  const deleteMutation = useDeleteMenuItem();
  const specials = useItemSpecials(item.id).data?.specials;
  return (
    <DeleteSheet
      title={`Delete ${item.name}?`}
      message={describeItemDeletion(specials)}
      confirmLabel="Delete"
      successMessage="Item deleted"
      mutation={deleteMutation}
      variables={item.id}
      {...handlers}
    />
  );
}
