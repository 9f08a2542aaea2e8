import { useState, type ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useReorderCategories } from '@/hooks/useCategories';
import { countCategoryItems, moveCategory } from '@/lib/manage/categories';
import type { Category, StaffMenu } from '@/services/generated';

import { CategoryRow } from './CategoryRow';
import { CategorySheet } from './CategorySheet';

type CategoriesSectionProps = { menu: StaffMenu; onAddCategory: () => void };

export function CategoriesSection({ menu, onAddCategory }: CategoriesSectionProps): ReactNode {
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);
  const reorderMutation = useReorderCategories();
  const categories = reorderMutation.isPending ? reorderMutation.variables : menu.categories;

  return (
    <ScreenScrollView isRefreshable>
      {categories.length === 0 ? (
        <EmptyState
          illustration={ILLUSTRATIONS.cook}
          title="No categories yet"
          message="Every item belongs to a category, such as Pizza or Drinks."
        >
          <Button label="Add a category" onPress={onAddCategory} />
        </EmptyState>
      ) : (
        <>
          <Text variant="small" color="textTertiary">
            Students see the categories in this order.
          </Text>
          <ListCard>
            {categories.map((category, index) => (
              <CategoryRow
                key={category.id}
                category={category}
                itemCount={countCategoryItems(menu, category.id)}
                isFirst={index === 0}
                isLast={index === categories.length - 1}
                onEdit={() => setEditedCategory(category)}
                onMove={(offset) =>
                  reorderMutation.mutate(moveCategory(categories, index, index + offset))
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {editedCategory && (
        <CategorySheet
          category={editedCategory}
          itemCount={countCategoryItems(menu, editedCategory.id)}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </ScreenScrollView>
  );
}
