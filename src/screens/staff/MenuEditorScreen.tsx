import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoriesSection } from '@/components/features/menu-editor/CategoriesSection';
import { CategorySheet } from '@/components/features/menu-editor/CategorySheet';
import { ItemsSection } from '@/components/features/menu-editor/ItemsSection';
import { MealWindowsSection } from '@/components/features/menu-editor/MealWindowsSection';
import { SpecialsSection } from '@/components/features/menu-editor/SpecialsSection';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenSkeleton } from '@/components/layout/ScreenSkeleton';
import { ServiceDateContent } from '@/components/layout/ServiceDateContent';
import { BackHeader } from '@/components/navigation/BackHeader';
import type { MenuEditorSection, StaffTabParams } from '@/components/navigation/routes';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePermissions } from '@/hooks/useAccount';
import { usePolledStaffMenu } from '@/hooks/useStaffMenu';
import type { StaffMenu } from '@/services/generated';

const SECTIONS: { value: MenuEditorSection; label: string }[] = [
  { value: 'items', label: 'Items' },
  { value: 'categories', label: 'Categories' },
  { value: 'specials', label: 'Specials' },
  { value: 'windows', label: 'Hours' },
];

export function MenuEditorScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<StaffTabParams, 'MenuEditor'>): ReactNode {
  const navigation = useAppNavigation();
  const { isManager } = usePermissions();
  const menuQuery = usePolledStaffMenu();
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const section = isManager ? (route.params?.section ?? 'items') : 'items';

  function renderSection(menu: StaffMenu): ReactNode {
    switch (section) {
      case 'items':
        return <ItemsSection menu={menu} />;
      case 'categories':
        return <CategoriesSection menu={menu} onAddCategory={() => setIsAddingCategory(true)} />;
      case 'specials':
        return (
          <ServiceDateContent subject="the specials">
            {(today) => <SpecialsSection menu={menu} today={today} />}
          </ServiceDateContent>
        );
      case 'windows':
        return <MealWindowsSection windows={menu.windows} />;
    }
  }

  return (
    <Screen
      header={
        <BackHeader title="Menu editor">
          {isManager && section === 'items' && (
            <IconButton
              icon="add"
              variant="primary"
              label="New item"
              onPress={() => navigation.navigate('ItemForm')}
            />
          )}
          {section === 'categories' && (
            <IconButton
              icon="add"
              variant="primary"
              label="New category"
              onPress={() => setIsAddingCategory(true)}
            />
          )}
        </BackHeader>
      }
    >
      {isManager && (
        <View className="px-4 pb-3">
          <SegmentedControl
            label="Menu editor sections"
            segments={SECTIONS}
            value={section}
            onChange={(nextSection) => tabNavigation.setParams({ section: nextSection })}
          />
        </View>
      )}
      <QueryContent query={menuQuery} subject="the menu" skeleton={<ScreenSkeleton />}>
        {renderSection}
      </QueryContent>
      {isAddingCategory && <CategorySheet onClose={() => setIsAddingCategory(false)} />}
    </Screen>
  );
}
