import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithTheme } from '../testing/renderWithTheme.js';
import { ActionMenu, Button, Sheet, TextField, useConfirm, useToast } from './index.js';

function ConfirmButton({ onAnswer }) {
  const confirm = useConfirm();
  const options = { title: 'Sign out?', confirmLabel: 'Keep', alternative: { label: 'Discard' } };
  return <Button label="Ask" onPress={async () => onAnswer(await confirm(options))} />;
}

function ToastButton({ onUndo }) {
  const showToast = useToast();
  const action = { label: 'Undo', onPress: onUndo };
  return <Button label="Delete" onPress={() => showToast('Deleted', { action })} />;
}

function DigitsSheet() {
  const [digits, setDigits] = useState('12');
  return (
    <Sheet title="Code" onDismiss={() => {}}>
      <TextField
        label="Digits"
        value={digits}
        onChangeText={(text) => setDigits(text.replace(/\D/g, ''))}
      />
    </Sheet>
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  ['Keep', true],
  ['Discard', 'alternative'],
  ['Cancel', false],
])('a confirmation opened from a sheet resolves %s to %s', async (label, expected) => {
  const onAnswer = jest.fn();
  renderWithTheme(
    <Sheet title="Account" onDismiss={() => {}}>
      <ConfirmButton onAnswer={onAnswer} />
    </Sheet>,
  );

  await pressButton('Ask');
  await pressButton(label);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

test('an open sheet hides the screen from screen readers', async () => {
  renderWithTheme(
    <>
      <Button label="Behind" />
      <Sheet title="Account" onDismiss={() => {}} />
    </>,
  );

  await screen.findByRole('heading', { name: 'Account' });

  expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

test('a text field in a sheet drops text that its owner rejects', async () => {
  renderWithTheme(<DigitsSheet />);

  fireEvent.changeText(await screen.findByLabelText('Digits'), '12x');

  await waitFor(() => expect(screen.getByLabelText('Digits')).toHaveDisplayValue('12'));
});

test('a toast closes when its action runs', async () => {
  const onUndo = jest.fn();
  renderWithTheme(<ToastButton onUndo={onUndo} />);

  await pressButton('Delete');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a menu closes when an action runs', async () => {
  const onPress = jest.fn();
  renderWithTheme(<ActionMenu actions={[false, { label: 'Rename', onPress }]} />);

  await pressButton('More actions');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Rename' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});
