import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetActiveCategoryId } from '@/context/ActiveCategoryContext';
import { findTargetRowIndex, type MenuListRow } from '@/lib/menuSections';

import type { ScrollRequest } from './useMenuView';

/** A category becomes active when its header is within this distance of the list's top edge. */
const ACTIVATION_DISTANCE = 48;

type MenuScrollProps = {
  ref: RefObject<FlashListRef<MenuListRow> | null>;
  onLoad: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Returns the FlashList props that perform `scrollRequest` and track the active category. */
export function useMenuScroll(rows: MenuListRow[], scrollRequest: ScrollRequest): MenuScrollProps {
  const listRef = useRef<FlashListRef<MenuListRow>>(null);
  const runningAnimationCount = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const setActiveCategoryId = useSetActiveCategoryId();
  const isMotionReduced = useReducedMotion();

  const performScroll = useEffectEvent(async ({ target, isAnimated = false }: ScrollRequest) => {
    const index = findTargetRowIndex(rows, target);
    setActiveCategoryId(rows[index]?.category.id ?? null);
    if (!isAnimated || isMotionReduced)
      return listRef.current?.scrollToIndex({ index, animated: false });

    // The categories that an animation passes must not become active in turn.
    runningAnimationCount.current += 1;
    await listRef.current?.scrollToIndex({ index, animated: true });
    runningAnimationCount.current -= 1;
  });

  useEffect(() => {
    if (isLoaded) void performScroll(scrollRequest);
  }, [isLoaded, scrollRequest]);

  function updateActiveCategory(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (runningAnimationCount.current > 0) return;
    const activationOffset = event.nativeEvent.contentOffset.y + ACTIVATION_DISTANCE;
    const activeHeader = rows.findLast(
      ({ type }, index) =>
        type === 'header' && (listRef.current?.getLayout(index)?.y ?? Infinity) <= activationOffset,
    );
    if (activeHeader) setActiveCategoryId(activeHeader.category.id);
  }

  return { ref: listRef, onLoad: () => setIsLoaded(true), onScroll: updateActiveCategory };
}
