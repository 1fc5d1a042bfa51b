import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './accountSlice.js';

const initialState = { viewsByTableId: {}, lastTableIdsByWorkspaceId: {} };

export const viewsSlice = createSlice({
  name: 'views',
  initialState,
  reducers: {
    viewChanged(state, { payload: { tableId, changes } }) {
      state.viewsByTableId[tableId] = { ...state.viewsByTableId[tableId], ...changes };
    },
    tableOpened(state, { payload: { workspaceId, tableId } }) {
      state.lastTableIdsByWorkspaceId[workspaceId] = tableId;
    },
  },
  // Conditions hold text that the user typed.
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { viewChanged, tableOpened } = viewsSlice.actions;
