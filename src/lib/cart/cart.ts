import type { MenuItem } from '@/services/generated';

export const MAX_LINE_QUANTITY = 10;
export const MAX_CART_UNITS = 20;

export type CartLine = {
  menuItemId: string;
  name: string;
  unitPriceCents: number;
  quantity: number;
};

export type LineQuantity = Pick<CartLine, 'menuItemId' | 'quantity'>;

export function countUnits(lines: Pick<CartLine, 'quantity'>[]): number {
  return lines.reduce((unitCount, line) => unitCount + line.quantity, 0);
}

export function calculateTotalCents(
  lines: Pick<CartLine, 'unitPriceCents' | 'quantity'>[],
): number {
  return lines.reduce((totalCents, line) => totalCents + line.unitPriceCents * line.quantity, 0);
}

export function getLineQuantity(lines: LineQuantity[], menuItemId: string): number {
  return lines.find((line) => line.menuItemId === menuItemId)?.quantity ?? 0;
}

export function listCartItems(items: MenuItem[], lines: CartLine[]): MenuItem[] {
  return items.filter(({ id }) => getLineQuantity(lines, id) > 0);
}

/** Compares items and quantities, and ignores prices and the order of the lines. */
export function hasSameQuantities(lines: LineQuantity[], otherLines: LineQuantity[]): boolean {
  return (
    lines.length === otherLines.length &&
    lines.every(({ menuItemId, quantity }) => quantity === getLineQuantity(otherLines, menuItemId))
  );
}

/** Returns the highest quantity of `menuItemId` that the line and cart limits allow. */
export function getMaxLineQuantity(lines: CartLine[], menuItemId: string): number {
  const otherUnitCount = countUnits(lines) - getLineQuantity(lines, menuItemId);
  return Math.min(MAX_LINE_QUANTITY, MAX_CART_UNITS - otherUnitCount);
}
