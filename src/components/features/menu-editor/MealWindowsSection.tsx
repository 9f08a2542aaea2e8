import { useState, type ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import type { MealWindow } from '@/services/generated';

import { MealWindowCard } from './MealWindowCard';
import { MealWindowSheet } from './MealWindowSheet';

export function MealWindowsSection({ windows }: { windows: MealWindow[] }): ReactNode {
  const [editedWindow, setEditedWindow] = useState<MealWindow | null>(null);
  return (
    <ScreenScrollView isRefreshable>
      {windows.map((mealWindow) => (
        <MealWindowCard
          key={mealWindow.period}
          mealWindow={mealWindow}
          onPress={() => setEditedWindow(mealWindow)}
        />
      ))}
      <Text variant="small" color="textTertiary" className="text-center">
        These hours apply Monday to Friday. Orders already sent keep their pickup time.
      </Text>
      {editedWindow && (
        <MealWindowSheet mealWindow={editedWindow} onClose={() => setEditedWindow(null)} />
      )}
    </ScreenScrollView>
  );
}
