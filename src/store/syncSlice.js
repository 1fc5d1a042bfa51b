import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired, signedIn, signedOut } from './accountSlice.js';

/**
 * Wakes the sync loop. The payload `{ workspaceId?, refreshList? }` names what to pull besides
 * pushing the outbox.
 */
export const syncRequested = createAction('sync/requested', (request = {}) => ({
  payload: request,
}));

/** Wakes the loop that sends the message queue. */
export const messageSendRequested = createAction('sync/messageSendRequested');

const initialState = {
  /** @type {'connecting' | 'online' | 'offline' | 'failing'} */
  connection: 'connecting',
  isSyncing: false,
  errorMessage: null,
  isSendingMessages: false,
  /** @type {{ connection: 'offline' | 'failing', errorMessage: string } | null} */
  messageFailure: null,
};

function describeFailure({ isOffline, message }) {
  return { connection: isOffline ? 'offline' : 'failing', errorMessage: message };
}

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
    syncFailed(state, { payload }) {
      Object.assign(state, describeFailure(payload), { isSyncing: false });
    },
    messageSendStarted(state) {
      state.isSendingMessages = true;
    },
    /** The payload is that of `syncFailed`, or null after a success. */
    messageSendEnded(state, { payload }) {
      state.isSendingMessages = false;
      state.messageFailure = payload && describeFailure(payload);
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(signedIn, signedOut, sessionExpired), () => initialState);
  },
});

export const {
  syncStarted,
  serverReached,
  syncSucceeded,
  syncFailed,
  messageSendStarted,
  messageSendEnded,
} = syncSlice.actions;

/** Returns the `{ connection, errorMessage }` of both loops: online only if neither has failed. */
export function selectConnectionState({ sync }) {
  return sync.connection === 'online' ? (sync.messageFailure ?? sync) : sync;
}

export function selectIsSyncRunning({ sync }) {
  return sync.isSyncing || sync.isSendingMessages;
}
