import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // The server that the user chose; null stands for the build's default.
  serverUrl: null,
  user: null,
  isSessionExpired: false,
  // The server's explanation when it ended the session.
  signOutMessage: null,
  // Milliseconds to add to the device's clock to get the server's.
  clockOffset: 0,
  lastSyncedAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    serverChanged(state, { payload: serverUrl }) {
      state.serverUrl = serverUrl;
    },
    signedIn(state, { payload: { serverUrl, user } }) {
      Object.assign(state, { serverUrl, user, isSessionExpired: false, signOutMessage: null });
    },
    signedOut(state, { payload: signOutMessage = null }) {
      return { ...initialState, serverUrl: state.serverUrl, signOutMessage };
    },
    sessionExpired(state) {
      state.isSessionExpired = true;
    },
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
    /** The true offset lies between the two bounds of a round trip; an offset inside them stays. */
    serverTimeReceived(state, { payload: { serverTime, sentAt, receivedAt } }) {
      const lowestOffset = serverTime - receivedAt;
      const highestOffset = serverTime - sentAt;
      state.clockOffset = Math.min(Math.max(state.clockOffset, lowestOffset), highestOffset);
    },
    lastSyncRecorded(state, { payload: lastSyncedAt }) {
      state.lastSyncedAt = lastSyncedAt;
    },
  },
});

export const {
  serverChanged,
  signedIn,
  signedOut,
  sessionExpired,
  userUpdated,
  serverTimeReceived,
  lastSyncRecorded,
} = accountSlice.actions;
