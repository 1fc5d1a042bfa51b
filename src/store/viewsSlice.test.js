import { signedOut } from './accountSlice.js';
import { tableOpened, viewChanged, viewsSlice } from './viewsSlice.js';

const reduceActions = (actions) => actions.reduce(viewsSlice.reducer, undefined);

test('a change keeps the rest of the view, and other tables’ views', () => {
  const state = reduceActions([
    viewChanged({ tableId: 'visits', changes: { layout: 'cards' } }),
    viewChanged({ tableId: 'sites', changes: { layout: 'grid' } }),
    viewChanged({ tableId: 'visits', changes: { sorts: [] } }),
  ]);

  expect(state.viewsByTableId).toEqual({
    visits: { layout: 'cards', sorts: [] },
    sites: { layout: 'grid' },
  });
});

test('signing out forgets every view', () => {
  const state = reduceActions([
    viewChanged({ tableId: 'visits', changes: { layout: 'cards' } }),
    tableOpened({ workspaceId: 'field-work', tableId: 'visits' }),
    signedOut(),
  ]);

  expect(state).toEqual({ viewsByTableId: {}, lastTableIdsByWorkspaceId: {} });
});
