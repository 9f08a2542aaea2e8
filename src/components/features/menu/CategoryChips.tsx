import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useActiveCategoryId } from '@/context/ActiveCategoryContext';
import type { Category } from '@/services/generated';

type CategoryChipsProps = { categories: Category[]; onSelect: (categoryId: string) => void };

/** Selects the active category's chip, and keeps it in the centre of the row. */
export function CategoryChips({ categories, onSelect }: CategoryChipsProps): ReactNode {
  const activeCategoryId = useActiveCategoryId() ?? categories[0]?.id;
  const rowRef = useRef<ScrollView>(null);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const isMotionReduced = useReducedMotion();
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const activeChipCenter = chipCenters[activeCategoryId ?? ''] ?? 0;

  useEffect(() => {
    const x = Math.max(0, activeChipCenter - rowWidth / 2);
    rowRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeChipCenter, rowWidth, isMotionReduced]);

  function saveChipCenter(categoryId: string, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [categoryId]: x + width / 2 }));
  }

  return (
    <View role="radiogroup" aria-label="Categories">
      <ChipRow ref={rowRef}>
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === activeCategoryId}
            onPress={() => onSelect(id)}
            onLayout={(event) => saveChipCenter(id, event.nativeEvent.layout)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
