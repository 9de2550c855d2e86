import { combineReducers, configureStore } from '@reduxjs/toolkit';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  REHYDRATE,
  persistReducer,
  persistStore,
  type Persistor,
} from 'redux-persist';
import type { KeyValueStore } from '../device/storage';
import type { Unsubscribe } from '../device/types';
import { authSlice } from './auth-slice';
import { preferencesSlice } from './preferences-slice';
import { trackingSlice } from './tracking-slice';
import { uploadsSlice } from './uploads-slice';

function createStore(stateStore: KeyValueStore) {
  const persistConfig = {
    storage: {
      getItem: async (key: string) => stateStore.getItem(key),
      setItem: async (key: string, value: string) =>
        stateStore.setItem(key, value),
      removeItem: async (key: string) => stateStore.removeItem(key),
    },
    // Reads are synchronous, so the rehydration timeout is disabled.
    timeout: 0,
  };
  const reducer = combineReducers({
    // `isLocked` is not persisted, so the app starts locked.
    auth: persistReducer(
      {
        ...persistConfig,
        key: 'auth',
        blacklist: ['isLocked', 'lockCount'],
      },
      authSlice.reducer,
    ),
    preferences: persistReducer(
      { ...persistConfig, key: 'preferences' },
      preferencesSlice.reducer,
    ),
    tracking: trackingSlice.reducer,
    uploads: uploadsSlice.reducer,
  });
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // The state is small, so a slow check only means a busy machine.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: {
          warnAfter: Infinity,
          ignoredActions: [FLUSH, PAUSE, PERSIST, REHYDRATE],
        },
      }),
  });
}

export type Store = ReturnType<typeof createStore>;

export type StoreState = ReturnType<Store['getState']>;

/** Resolves once the persisted state is rehydrated. */
export function loadStore(
  stateStore: KeyValueStore,
): Promise<{ store: Store; persistor: Persistor }> {
  const store = createStore(stateStore);
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ store, persistor }),
    );
  });
}

/** Calls `listener` each time the value of `selectValue` changes. */
export function watchStore<Value>(
  store: Store,
  selectValue: (state: StoreState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
