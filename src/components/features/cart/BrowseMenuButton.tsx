import type { ReactNode } from 'react';

import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';

/** `onPress` runs before the Menu tab opens. */
export function BrowseMenuButton({ onPress }: { onPress?: () => void }): ReactNode {
  const openStudentTab = useOpenStudentTab();
  return (
    <Button
      label="Browse the menu"
      onPress={() => {
        onPress?.();
        openStudentTab({ screen: 'Menu' });
      }}
    />
  );
}
