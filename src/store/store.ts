import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';

import { cartReducer, cartStorage } from './cartSlice';
import { pendingOrderReducer, pendingOrderStorage } from './pendingOrderSlice';
import type { StateStorage } from './persistence';
import { preferencesReducer, preferencesStorage } from './preferencesSlice';

const rootReducer = combineReducers({
  cart: cartReducer,
  pendingOrder: pendingOrderReducer,
  preferences: preferencesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

function saveSliceOnChange<Name extends keyof RootState>(
  store: AppStore,
  name: Name,
  storage: StateStorage<RootState[Name]>,
): void {
  let savedState: RootState[Name] | undefined = store.getState()[name];
  store.subscribe(() => {
    const state = store.getState()[name];
    if (state === savedState) return;
    savedState = state;
    // A failed write is retried after the next action.
    storage.saveState(state).catch(() => {
      savedState = undefined;
    });
  });
}

/** Creates the store from the stored slices, and saves each slice whenever it changes. */
export async function loadStore(): Promise<AppStore> {
  const [cart, pendingOrder, preferences] = await Promise.all([
    cartStorage.loadState(),
    pendingOrderStorage.loadState(),
    preferencesStorage.loadState(),
  ]);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { cart, pendingOrder, preferences },
  });
  saveSliceOnChange(store, 'cart', cartStorage);
  saveSliceOnChange(store, 'pendingOrder', pendingOrderStorage);
  saveSliceOnChange(store, 'preferences', preferencesStorage);
  return store;
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
