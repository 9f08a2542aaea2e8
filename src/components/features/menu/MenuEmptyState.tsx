import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { countActiveFilters, EMPTY_MENU_FILTERS } from '@/lib/menu/menuFilters';

import type { MenuView } from './useMenuView';

type MenuEmptyStateProps = { hasItems: boolean; view: MenuView };

/** `hasItems` is true when the menu has items and the filters of `view` hide them all. */
export function MenuEmptyState({ hasItems, view }: MenuEmptyStateProps): ReactNode {
  const hasFilters = countActiveFilters(view.filters) > 0;
  return (
    <ScreenScrollView isRefreshable>
      {hasItems ? (
        <EmptyState
          illustration={ILLUSTRATIONS.magnifier}
          title="Nothing matches"
          message={
            hasFilters ? 'Try turning off a filter.' : 'Check the spelling or try another word.'
          }
        >
          <Button
            label="Show the full menu"
            onPress={() => view.updateFilters(EMPTY_MENU_FILTERS)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={ILLUSTRATIONS.cook}
          title="The menu isn't posted yet"
          message="The cafeteria is still setting it up. Check back soon."
        />
      )}
    </ScreenScrollView>
  );
}
