import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';
import { listCartItems } from '@/lib/cart/cart';
import { describeExceededLimit, describePeriodConflict } from '@/lib/cart/cartAddition';
import { getRemainingStock } from '@/lib/menu/itemAvailability';
import type { Schedule } from '@/lib/schedule/schedule';
import type { Menu, MenuItem } from '@/services/generated';
import { addCartLine, selectCartLines } from '@/store/cartSlice';
import { useAppStore } from '@/store/store';

export type AddToCart = (item: MenuItem, quantity: number) => void;

/** The returned function reads the cart when it is called, so an add re-renders no caller. */
export function useAddToCart(menu: Menu, schedule: Schedule | null): AddToCart {
  const store = useAppStore();
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const openStudentTab = useOpenStudentTab();

  return useCallback(
    (item, quantity) => {
      // After a search, the keyboard would cover the toast.
      Keyboard.dismiss();
      const lines = selectCartLines(store.getState());
      const action = { label: 'View', onPress: (): void => openStudentTab({ screen: 'Order' }) };

      const remainingStock = getRemainingStock(item.id, schedule);
      const limitMessage = describeExceededLimit(lines, item.id, remainingStock, quantity);
      if (limitMessage !== null) {
        showToast({ kind: 'error', message: limitMessage, action });
        return;
      }

      store.dispatch(
        addCartLine({
          menuItemId: item.id,
          name: item.name,
          unitPriceCents: item.priceCents,
          quantity,
        }),
      );
      haptics.playImpact();

      const warning = describePeriodConflict(item, listCartItems(menu.items, lines), schedule);
      showToast({
        kind: warning ? 'error' : 'success',
        message: warning ?? 'Added to cart',
        action,
      });
    },
    [menu, schedule, store, haptics, showToast, openStudentTab],
  );
}
