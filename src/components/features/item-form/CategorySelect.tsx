import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategorySheet } from '@/components/features/menu-editor/CategorySheet';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { SelectButton } from '@/components/ui/SelectButton';
import { Sheet } from '@/components/ui/Sheet';
import { findCategory } from '@/lib/manage/categories';
import type { StaffMenu } from '@/services/generated';

type CategorySelectProps = {
  menu: StaffMenu;
  value: string;
  onChange: (categoryId: string) => void;
};

export function CategorySelect({ menu, value, onChange }: CategorySelectProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'list' | 'create' | null>(null);

  function selectCategory(categoryId: string): void {
    onChange(categoryId);
    setOpenSheet(null);
  }

  return (
    <>
      <SelectButton
        label="Category"
        value={findCategory(menu, value)?.name}
        onPress={() => setOpenSheet('list')}
      />
      {openSheet === 'list' && (
        <Sheet
          title="Choose a category"
          onClose={() => setOpenSheet(null)}
          footer={
            <Button
              label="New category"
              icon="add"
              variant="tonal"
              onPress={() => setOpenSheet('create')}
            />
          }
        >
          <View role="radiogroup" aria-label="Category">
            {menu.categories.map(({ id, name, active }) => (
              <RadioRow
                key={id}
                label={active ? name : `${name} (hidden)`}
                isSelected={id === value}
                onPress={() => selectCategory(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {openSheet === 'create' && (
        <CategorySheet onSaved={onChange} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
