import { useMenu } from '@/hooks/useMenu';
import type { CartLine } from '@/lib/cart/cart';
import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

/** Returns the cart's lines under their items' current names, which the order will have. */
export function useCartLines(): CartLine[] {
  const items = useMenu().data?.items;
  return useAppSelector(selectCartLines).map((line) => ({
    ...line,
    name: items?.find(({ id }) => id === line.menuItemId)?.name ?? line.name,
  }));
}
