import type { Order } from '@/services/generated';

import { preferencesReducer, saveGuestChoices } from './preferencesSlice';
import { buildOrder } from '../../test/factories';

function reduceGuestOrders(...orderFields: Partial<Order>[]) {
  return orderFields
    .map((fields) => saveGuestChoices(buildOrder(fields)))
    .reduce(preferencesReducer, undefined);
}

it("takes a guest's order as the student confirmation", () => {
  expect(reduceGuestOrders({})).toMatchObject({ hasConfirmedStudent: true });
});

it("stores a guest's last payment method", () => {
  const preferences = reduceGuestOrders({ paymentMethod: 'cash' }, { paymentMethod: 'card' });

  expect(preferences?.lastPaymentMethod).toBe('card');
});

it("stores a guest's last slot of each period", () => {
  const preferences = reduceGuestOrders(
    { mealPeriod: 'lunch', pickupSlotStart: '12:10:00' },
    { mealPeriod: 'snack', pickupSlotStart: null },
  );

  expect(preferences?.lastPickupSlotStarts).toEqual({ lunch: '12:10:00' });
});
