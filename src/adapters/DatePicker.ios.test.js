import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '../theme/index.js';
import { DatePicker } from './DatePicker.js';

const initialDate = new Date(2024, 4, 21);
const pickedDate = new Date(2024, 5, 3, 14, 30);

async function renderAndPickDate() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <GestureHandlerRootView>
      <ThemeProvider>
        <DatePicker mode="datetime" value={initialDate} title="Visit date" {...handlers} />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(await screen.findByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 },
  });
  return handlers;
}

test('confirms the picked date on Done', async () => {
  const { onConfirm } = await renderAndPickDate();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
});

test('discards the picked date on Cancel', async () => {
  const { onConfirm, onDismiss } = await renderAndPickDate();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
