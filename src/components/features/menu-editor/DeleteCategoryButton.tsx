import { useState, type ReactNode } from 'react';

import { DeleteSheet } from '@/components/layout/DeleteSheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useDeleteCategory } from '@/hooks/useCategories';
import { formatCount } from '@/lib/text';
import type { Category } from '@/services/generated';

type DeleteCategoryButtonProps = { category: Category; itemCount: number; onDeleted: () => void };

export function DeleteCategoryButton({
  category,
  itemCount,
  onDeleted,
}: DeleteCategoryButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteCategory();
  const hasItems = itemCount > 0;

  return (
    <Field
      hint={hasItems ? `Move or delete its ${formatCount(itemCount, 'item')} first.` : undefined}
    >
      <Button
        label="Delete category"
        variant="dangerTonal"
        size="small"
        isDisabled={hasItems}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteSheet
          title={`Delete ${category.name}?`}
          message="It has no items, so nothing else leaves the menu."
          confirmLabel="Delete"
          successMessage="Category deleted"
          mutation={deleteMutation}
          variables={category.id}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Field>
  );
}
