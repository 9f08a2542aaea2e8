import { buildMealWindowFormValues, mealWindowSchema } from './mealWindow';
import { buildMealWindow } from '../../test/managerFactories';

function parseForm(values: object) {
  return mealWindowSchema.safeParse({ ...buildMealWindowFormValues(buildMealWindow()), ...values });
}

it.each([
  [{ orderOpen: '11:15:00' }, 'orderCutoff', 'Ordering must close after it opens.'],
  [{ orderCutoff: '12:36:00' }, 'orderCutoff', 'Ordering must close by the time pickup ends.'],
  [{ pickupStart: '12:35:00' }, 'pickupEnd', 'Pickup must end after it starts.'],
  [{ hasSlots: true, slotMinutes: '61' }, 'slotMinutes', 'Enter 1 to 60 minutes'],
  [{ hasSlots: true, slotCapacity: '0' }, 'slotCapacity', 'Enter 1 to 2000 orders'],
])('rejects %j', (values, field, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [field], message }]);
});

it('accepts a cutoff at the end of pickup', () => {
  expect(parseForm({ orderCutoff: '12:35:00' }).success).toBe(true);
});

it('converts the slot fields to numbers', () => {
  expect(parseForm({ hasSlots: true, slotMinutes: '10', slotCapacity: ' 25 ' }).data).toMatchObject(
    { slotMinutes: 10, slotCapacity: 25 },
  );
});

it('clears both slot fields, even invalid ones, when slots are off', () => {
  expect(parseForm({ hasSlots: false, slotMinutes: '' }).data).toMatchObject({
    slotMinutes: null,
    slotCapacity: null,
  });
});
