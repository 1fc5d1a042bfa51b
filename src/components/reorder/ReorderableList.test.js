import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AdapterContext } from '../../adapters/AdapterContext.js';
import { nativeAdapters } from '../../adapters/nativeAdapters.js';
import { renderWithTheme } from '../testing/renderWithTheme.js';
import { AppText } from '../ui/index.js';
import { getIndexAfterMove, listMoveActions, moveItem } from './ordering.js';
import { ReorderableList } from './ReorderableList.js';

const rowHeight = 50;

/** Renders a list of items with these ids, and returns a mock that receives each new order. */
async function renderList(ids) {
  const onOrder = jest.fn();
  renderWithTheme(
    <AdapterContext value={nativeAdapters}>
      <ReorderableList
        items={ids.map((id) => ({ id }))}
        rowHeight={rowHeight}
        renderItem={({ id }) => <AppText>Item {id}</AppText>}
        onReorder={(items) => onOrder(items.map((item) => item.id))}
      />
    </AdapterContext>,
  );
  const firstItem = await screen.findByText(`Item ${ids[0]}`);
  fireEvent(firstItem, 'layout', { nativeEvent: { layout: { height: 10 * rowHeight } } });
  return onOrder;
}

function dragItem(id, translationY, endState = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${id}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: endState, translationY },
    ]),
  );
}

test('a row dropped beyond the end becomes the last', async () => {
  const onOrder = await renderList(['a', 'b', 'c']);
  await dragItem('a', 20 * rowHeight);
  expect(onOrder).toHaveBeenCalledWith(['b', 'c', 'a']);
});

test('a cancelled drag keeps the order', async () => {
  const onOrder = await renderList(['a', 'b', 'c']);
  await dragItem('a', 20 * rowHeight, State.CANCELLED);
  expect(onOrder).not.toHaveBeenCalled();
});

test('a long list mounts only the rows near the viewport', async () => {
  await renderList(Array.from({ length: 1000 }, (_, index) => String(index)));
  expect(screen.getAllByText(/^Item/).length).toBeLessThan(50);
});

test('the first item can only move down', () => {
  const actions = listMoveActions({ index: 0, itemCount: 3, onMove: jest.fn() });
  expect(actions.map((action) => action.label)).toEqual(['Move down', 'Move to bottom']);
});

test.each([
  [0, 2],
  [3, 1],
])('rows make way for a move from %i to %i as the drop orders them', (fromIndex, toIndex) => {
  const indexes = [0, 1, 2, 3];
  const movedIndexes = moveItem(indexes, fromIndex, toIndex);
  expect(indexes.map((index) => getIndexAfterMove(index, fromIndex, toIndex))).toEqual(
    indexes.map((index) => movedIndexes.indexOf(index)),
  );
});
