import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import {
  createMigrate,
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { MIGRATIONS } from './migrations';
import { rootReducer } from './rootReducer';

// With a timeout, a slow read would start from the initial state and overwrite unsent data.
const persistConfig = {
  key: 'root',
  version: 1,
  migrate: createMigrate(MIGRATIONS),
  storage: AsyncStorage,
  stateReconciler: autoMergeLevel2,
  timeout: 0,
};

/** Returns the store, its persistor, and `rehydrated`, which resolves once the saved state is loaded. */
export const createStore = () => {
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // The checks warn about their own duration, which only reflects the machine's load.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: {
          warnAfter: Infinity,
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE],
        },
      }),
  });
  let persistor;
  const rehydrated = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydrated };
};
