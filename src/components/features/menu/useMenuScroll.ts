import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetActiveCategoryId } from '@/context/ActiveCategoryContext';
import { findTargetRowIndex, type MenuListRow } from '@/lib/menu/menuSections';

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
  const isAnimating = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const setActiveCategoryId = useSetActiveCategoryId();
  const isMotionReduced = useReducedMotion();

  const performScroll = useEffectEvent(async ({ target, isAnimated = false }: ScrollRequest) => {
    const list = listRef.current;
    if (!list) return;
    const index = findTargetRowIndex(rows, target);
    setActiveCategoryId(rows[index]?.category.id ?? null);

    const animated = isAnimated && !isMotionReduced;
    isAnimating.current = animated;
    await list.scrollToIndex({
      index,
      viewOffset: index === 0 ? -list.getFirstItemOffset() : 0,
      animated,
    });
    isAnimating.current = false;
  });

  useEffect(() => {
    if (isLoaded) void performScroll(scrollRequest);
  }, [isLoaded, scrollRequest]);

  function updateActiveCategory(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    // The categories that an animation passes must not become active in turn.
    if (!list || isAnimating.current) return;
    const activationOffset =
      event.nativeEvent.contentOffset.y - list.getFirstItemOffset() + ACTIVATION_DISTANCE;
    const activeHeader = rows.findLast(
      ({ type }, index) =>
        type === 'header' && (list.getLayout(index)?.y ?? Infinity) <= activationOffset,
    );
    if (activeHeader) setActiveCategoryId(activeHeader.category.id);
  }

  return { ref: listRef, onLoad: () => setIsLoaded(true), onScroll: updateActiveCategory };
}
