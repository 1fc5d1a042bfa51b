import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { waitUntil } from '../../support/waitUntil.js';
import { openGrid } from './openGrid.js';

// The four columns of the visits fixture share this width equally.
const boardSize = { width: 1_064, height: 600 };
const columnLabels = ['Open', 'Done', 'Blocked', 'No Status'];

/** Returns a point in the column, relative to the board. */
export function getColumnPoint(label) {
  const columnWidth = boardSize.width / columnLabels.length;
  return { x: (columnLabels.indexOf(label) + 0.5) * columnWidth, y: 120 };
}

/** The test renderer has no layout, and the board shows its columns once it has a size. */
export async function measureBoard(size = boardSize) {
  fireEvent(await screen.findByTestId('card-board'), 'layout', { nativeEvent: { layout: size } });
  await screen.findByTestId('board-columns');
}

export async function findCardIn(label, title) {
  return within(await screen.findByTestId(`column-${label}`)).findByLabelText(title);
}

/** Sends the events of a long press on a card in Open that is moved to `point` and ends there. */
export async function dragCard(title, point, endState = State.END) {
  const startPoint = getColumnPoint('Open');
  fireEvent(await findCardIn('Open', title), 'pressIn');
  await act(async () => {
    fireGestureHandler(getByGestureTestId('card-drag'), [
      { state: State.BEGAN, ...startPoint },
      { state: State.ACTIVE, ...startPoint },
      { state: State.ACTIVE, ...point },
      { state: endState, ...point },
    ]);
  });
  await waitUntil(() => !screen.queryByTestId('lifted-card', { includeHiddenElements: true }));
}

/** Like `openGrid`, and switches to the Cards view. */
export async function openBoard(server, fixture, options) {
  const app = await openGrid(server, fixture, options);
  const chooseOption = async (name) => app.user.press(await screen.findByRole('radio', { name }));
  await chooseOption('Cards');
  await measureBoard();
  return { ...app, chooseOption };
}
