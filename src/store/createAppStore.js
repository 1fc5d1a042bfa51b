import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, REGISTER, REHYDRATE, FLUSH, persistReducer, persistStore } from 'redux-persist';
import createSagaMiddleware from 'redux-saga';

import { accountSlice } from './accountSlice.js';
import { preferencesSlice } from './preferencesSlice.js';
import { syncSlice } from './syncSlice.js';
import { viewsSlice } from './viewsSlice.js';

/** Resolves to `{ store, persistor, runSaga }` once the persisted slices are loaded. */
export async function createAppStore(keyValueStorage) {
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: persistReducer(
      // Without `timeout: 0` a slow read starts with empty state, which then overwrites the stored one.
      { key: 'fieldstone', storage: keyValueStorage, blacklist: [syncSlice.name], timeout: 0 },
      combineSlices(accountSlice, preferencesSlice, syncSlice, viewsSlice),
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: false,
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REGISTER, REHYDRATE, FLUSH] },
      }).concat(sagaMiddleware),
  });

  const persistor = await new Promise((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  return { store, persistor, runSaga: sagaMiddleware.run };
}
