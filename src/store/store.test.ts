import AsyncStorage from '@react-native-async-storage/async-storage';

import { addCartLine } from './cartSlice';
import { updatePreferences } from './preferencesSlice';
import { loadStore } from './store';
import { buildCartLine } from '../../test/factories';

/** The stored state in format version 1. A later format adds a migration, and never edits this. */
const VERSION_1_STATES = {
  cart: {
    lines: [
      {
        menuItemId: '6f1c2a54-0b7e-4c11-9d3a-52e8a7b90c01',
        name: 'Milk',
        unitPriceCents: 100,
        quantity: 2,
      },
    ],
    preferredMealPeriod: 'snack',
  },
  pendingOrder: {
    idempotencyKey: '0a9d7c3e-41f2-4b68-8e15-c7d3b2a1f902',
    unansweredAttempt: { serviceDate: '2027-01-13', isSignedIn: false },
  },
  preferences: {
    avoidedAllergens: ['tree_nuts'],
    hasConfirmedStudent: true,
    lastPaymentMethod: 'student_id',
    lastPickupSlotStarts: { lunch: '12:05:00' },
  },
};

function storeVersion1() {
  return AsyncStorage.multiSet(
    Object.entries(VERSION_1_STATES).map(([key, state]) => [
      key,
      JSON.stringify({ version: 1, state }),
    ]),
  );
}

async function loadState() {
  return (await loadStore()).getState();
}

it('opens format version 1 whole', async () => {
  await storeVersion1();

  expect(await loadState()).toEqual(VERSION_1_STATES);
});

it.each(Object.keys(VERSION_1_STATES))('resets only a damaged %s', async (key) => {
  const initialState = await loadState();
  await storeVersion1();
  await AsyncStorage.setItem(key, '{"version":1,"state":');

  expect(await loadState()).toEqual({ ...VERSION_1_STATES, [key]: initialState[key] });
});

it('saves a change for the next launch', async () => {
  const store = await loadStore();

  store.dispatch(addCartLine(buildCartLine()));

  expect((await loadState()).cart.lines).toEqual([buildCartLine()]);
});

it('retries a failed write after the next action', async () => {
  const store = await loadStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  store.dispatch(addCartLine(buildCartLine()));
  expect((await loadState()).cart.lines).toEqual([]);

  store.dispatch(updatePreferences({ avoidedAllergens: ['soy'] }));

  expect((await loadState()).cart.lines).toEqual([buildCartLine()]);
});
