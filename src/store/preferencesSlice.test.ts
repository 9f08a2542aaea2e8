import { preferencesReducer, saveGuestChoices } from './preferencesSlice';
import { buildOrder } from '../../test/factories';

it("remembers a guest's last payment method, and the last slot of each period", () => {
  const orders = [
    buildOrder({ mealPeriod: 'lunch', paymentMethod: 'cash', pickupSlotStart: '12:10:00' }),
    buildOrder({ mealPeriod: 'snack', paymentMethod: 'card', pickupSlotStart: null }),
  ];

  const preferences = orders
    .map((order) => saveGuestChoices(order))
    .reduce(preferencesReducer, undefined);

  expect(preferences).toEqual({
    avoidedAllergens: [],
    hasConfirmedStudent: true,
    lastPaymentMethod: 'card',
    lastPickupSlotStarts: { lunch: '12:10:00' },
  });
});
