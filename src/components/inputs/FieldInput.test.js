import { limits } from '@fieldstone/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AdapterContext } from '../../adapters/AdapterContext.js';
import { nativeAdapters } from '../../adapters/nativeAdapters.js';
import { renderWithTheme } from '../testing/renderWithTheme.js';
import { FieldInput } from './FieldInput.js';

const choices = [
  { id: 'repair', label: 'Repair' },
  { id: 'cleaning', label: 'Cleaning' },
];

/** Renders a controlled input named "Value", and returns the mock of its `onChange`. */
function renderInput({ type, options = {}, initialValue = null }) {
  const field = { id: 'field', name: 'Value', type, required: false, options };
  const onChange = jest.fn();

  function ControlledInput() {
    const [value, setValue] = useState(initialValue);
    function handleChange(data, entry) {
      setValue(data);
      onChange(data, entry);
    }
    return <FieldInput field={field} value={value} onChange={handleChange} />;
  }

  renderWithTheme(
    <AdapterContext value={nativeAdapters}>
      <ControlledInput />
    </AdapterContext>,
  );
  return onChange;
}

const findInput = () => screen.findByLabelText('Value');

describe('text', () => {
  test('keeps text past the limit and says so', async () => {
    renderInput({ type: 'text' });
    const longText = 'a'.repeat(limits.textLength + 1);

    fireEvent.changeText(await findInput(), longText);

    expect(await findInput()).toHaveDisplayValue(longText);
    expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 20000/);
  });

  test('wraps a long value of a single-line field, and Return still submits', async () => {
    renderInput({ type: 'text', initialValue: 'a'.repeat(100) });

    expect((await findInput()).props).toMatchObject({
      multiline: true,
      submitBehavior: 'blurAndSubmit',
    });
  });

  test('shows a stored line break in a single-line field', async () => {
    renderInput({ type: 'text', initialValue: 'First\nSecond' });

    expect(await findInput()).toHaveProp('multiline', true);
  });
});

describe('number', () => {
  test('keeps a trailing separator while typing', async () => {
    renderInput({ type: 'number' });

    fireEvent.changeText(await findInput(), '12,');

    expect(await findInput()).toHaveDisplayValue('12,');
  });

  test('shows the stored form after losing focus', async () => {
    renderInput({ type: 'number' });
    fireEvent.changeText(await findInput(), '1,5');

    fireEvent(await findInput(), 'blur');

    expect(await findInput()).toHaveDisplayValue('1.5');
  });

  test('reports unreadable text with its problem', async () => {
    const onChange = renderInput({ type: 'number', initialValue: 5 });

    fireEvent.changeText(await findInput(), '5x');

    expect(onChange).toHaveBeenLastCalledWith(null, { text: '5x', problem: expect.any(String) });
    expect(await findInput()).toHaveDisplayValue('5x');
  });

  test('reports nothing when an untouched value gains and loses focus', async () => {
    const onChange = renderInput({ type: 'number', options: { decimals: 1 }, initialValue: 1.256 });

    fireEvent(await findInput(), 'focus');
    fireEvent(await findInput(), 'blur');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('shows how ambiguous input was read', async () => {
    renderInput({ type: 'number' });

    fireEvent.changeText(await findInput(), '1,204');

    expect(screen.getByText('Read as 1204, a whole number')).toBeVisible();
  });
});

describe('date', () => {
  test('reports the picked day', async () => {
    const onChange = renderInput({ type: 'date' });
    fireEvent.press(await findInput());

    fireEvent(await screen.findByTestId('date-picker'), 'change', {
      nativeEvent: { timestamp: new Date(2024, 4, 21, 23, 30).getTime(), utcOffset: 0 },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenLastCalledWith('2024-05-21', {});
  });

  test('reports null when cleared', async () => {
    const onChange = renderInput({ type: 'date', initialValue: '2024-05-21' });

    fireEvent.press(await screen.findByRole('button', { name: 'Clear Value' }));

    expect(onChange).toHaveBeenLastCalledWith(null, {});
  });
});

test('a multiple list reports null when its last choice is removed', async () => {
  const options = { choices, multiple: true };
  const onChange = renderInput({ type: 'list', options, initialValue: ['repair'] });
  fireEvent.press(await screen.findByRole('combobox', { name: 'Value' }));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Repair' }));

  expect(onChange).toHaveBeenLastCalledWith(null, {});
});

test('a checkbox reports true when switched on', async () => {
  const onChange = renderInput({ type: 'checkbox' });

  fireEvent.press(await screen.findByRole('switch', { name: 'Value' }));

  expect(onChange).toHaveBeenLastCalledWith(true, {});
});
