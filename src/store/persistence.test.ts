import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStateStorage } from './persistence';

const storage = createStateStorage({
  key: 'steps',
  schema: z.array(z.string()),
  migrations: [(steps) => [...steps, '1 to 2'], (steps) => [...steps, '2 to 3']],
});

it('saves the current version', async () => {
  await storage.saveState(['saved']);

  expect(await AsyncStorage.getItem('steps')).toBe('{"version":3,"state":["saved"]}');
});

it.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('runs the migrations after version %i in order', async (version, expected) => {
  await AsyncStorage.setItem('steps', JSON.stringify({ version, state: [] }));

  expect(await storage.loadState()).toEqual(expected);
});

it.each([
  ['truncated JSON', '{"version":3,"sta'],
  ['no version', '{"state":[]}'],
  ['a state of another shape', '{"version":3,"state":[1]}'],
  ['a state on which a migration throws', '{"version":1,"state":null}'],
])('loads nothing from %s', async (_description, json) => {
  await AsyncStorage.setItem('steps', json);

  expect(await storage.loadState()).toBeUndefined();
});

it('loads nothing when the read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  expect(await storage.loadState()).toBeUndefined();
});
