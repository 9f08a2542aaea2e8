import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const storedValueSchema = z.object({ version: z.int().positive(), state: z.unknown() });

type StateStorageOptions<State> = {
  key: string;
  schema: z.ZodType<State>;
  /** `migrations[0]` converts version 1 to 2, and so on. Append one when `schema` changes. */
  migrations: ((state: unknown) => unknown)[];
};

export type StateStorage<State> = {
  /** Resolves to undefined if the stored value is missing, unreadable or invalid. */
  loadState: () => Promise<State | undefined>;
  saveState: (state: State) => Promise<void>;
};

/** Stores one slice under its own key, so that damage to it does not affect the others. */
export function createStateStorage<State>({
  key,
  schema,
  migrations,
}: StateStorageOptions<State>): StateStorage<State> {
  function parseState(json: string): State {
    const { version, state } = storedValueSchema.parse(JSON.parse(json));
    const pendingMigrations = migrations.slice(version - 1);
    return schema.parse(pendingMigrations.reduce((current, migrate) => migrate(current), state));
  }

  async function loadState(): Promise<State | undefined> {
    try {
      const json = await AsyncStorage.getItem(key);
      return json === null ? undefined : parseState(json);
    } catch {
      return undefined;
    }
  }

  function saveState(state: State): Promise<void> {
    return AsyncStorage.setItem(key, JSON.stringify({ version: migrations.length + 1, state }));
  }

  return { loadState, saveState };
}
