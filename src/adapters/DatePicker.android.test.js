import { render, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { DatePicker } from './DatePicker.js';

const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = NativeModules;
const initialDate = new Date(2024, 4, 21);
const pickedDay = new Date(2024, 5, 3);
const pickedTime = new Date(2024, 5, 3, 14, 30);

beforeEach(() => {
  jest.clearAllMocks();
  dateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: pickedDay.getTime() });
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: pickedTime.getTime() });
});

function renderPicker(mode) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  return { ...handlers, ...render(<DatePicker mode={mode} value={initialDate} {...handlers} />) };
}

test('confirms the day from the date dialog', async () => {
  const { onConfirm } = renderPicker('date');

  await waitFor(() => expect(onConfirm.mock.calls).toEqual([[pickedDay]]));
  expect(timeDialog.open).not.toHaveBeenCalled();
});

test('asks for the time of the picked day in datetime mode', async () => {
  const { onConfirm } = renderPicker('datetime');

  await waitFor(() => expect(onConfirm.mock.calls).toEqual([[pickedTime]]));
  expect(timeDialog.open.mock.calls[0][0].value).toBe(pickedDay.getTime());
});

test('confirms nothing when the time dialog is cancelled', async () => {
  timeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

  const { onConfirm, onDismiss } = renderPicker('datetime');

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});

test('dismisses when the dialog fails to open', async () => {
  dateDialog.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

  const { onDismiss } = renderPicker('date');

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

test('does not reopen the dialog when the parent renders again', () => {
  dateDialog.open.mockReturnValue(new Promise(() => {}));
  const { rerender } = renderPicker('date');

  rerender(<DatePicker mode="date" value={new Date()} onConfirm={() => {}} onDismiss={() => {}} />);

  expect(dateDialog.open).toHaveBeenCalledTimes(1);
});

test('closes an open dialog on unmount', () => {
  dateDialog.open.mockReturnValue(new Promise(() => {}));

  renderPicker('date').unmount();

  expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
});
