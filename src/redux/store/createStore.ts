import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { createDocumentHasher, type Devices } from '../../services';
import rootReducer from '../reducers/rootReducer';
import { createStorageEngine } from './storageEngine';
import type { RootStore, ThunkDependencies } from './storeTypes';

interface PersistedStore {
  store: RootStore;
  persistor: Persistor;
}

// Three frames at 60 Hz: a verdict is painted before its scan is written.
const SAVE_DELAY_MS = 50;

export function createStore(devices: Devices): PersistedStore {
  const hasher = createDocumentHasher(devices.secrets);
  const extraArgument: ThunkDependencies = {
    devices,
    hashDocumentNumber: hasher.hashDocumentNumber,
  };
  const reducer = persistReducer(
    {
      key: 'root',
      storage: createStorageEngine(devices, hasher, () => store),
      whitelist: [
        'settings',
        'entitlement',
        'pin',
        'scans',
        'incidents',
        'storageStatus',
      ],
      // The engine compares slices by reference and serializes only changed records.
      serialize: false,
      throttle: SAVE_DELAY_MS,
      // The engine has its own load timeout.
      timeout: 0,
    },
    rootReducer,
  );
  const store: RootStore = configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return { store, persistor: persistStore(store) };
}
