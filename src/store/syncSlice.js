import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired, signedIn, signedOut } from './accountSlice.js';

/**
 * Wakes the sync loop. The payload `{ workspaceId?, refreshList? }` names what to pull besides
 * pushing the outbox.
 */
export const syncRequested = createAction('sync/requested', (request = {}) => ({
  payload: request,
}));

const initialState = {
  /** @type {'connecting' | 'online' | 'offline' | 'failing'} */
  connection: 'connecting',
  isSyncing: false,
  errorMessage: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    serverReached(state) {
      state.connection = 'online';
      state.errorMessage = null;
    },
    syncSucceeded(state) {
      state.isSyncing = false;
    },
    syncFailed(state, { payload: { isOffline, message } }) {
      state.connection = isOffline ? 'offline' : 'failing';
      state.isSyncing = false;
      state.errorMessage = message;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedIn, signedOut, sessionExpired), () => initialState);
  },
});

export const { syncStarted, serverReached, syncSucceeded, syncFailed } = syncSlice.actions;
