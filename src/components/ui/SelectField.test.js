import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithTheme } from '../testing/renderWithTheme.js';
import { SelectField } from './SelectField.js';

const options = Object.freeze([
  Object.freeze({ value: 'zurich', label: 'Zürich' }),
  Object.freeze({ value: 'basel', label: 'Basel' }),
]);

function openSelectField(props) {
  const onChange = jest.fn();
  renderWithTheme(<SelectField label="City" options={options} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('combobox', { name: 'City' }));
  return onChange;
}

test('None clears a single value', async () => {
  const onChange = openSelectField({ value: 'basel', isClearable: true });

  fireEvent.press(await screen.findByRole('radio', { name: 'None' }));

  expect(onChange.mock.calls).toEqual([[null]]);
});

test('pressing a selected option removes it from a multiple value', async () => {
  const onChange = openSelectField({ value: ['zurich', 'basel'], isMultiple: true });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Basel' }));

  expect(onChange.mock.calls).toEqual([[['zurich']]]);
});

test('search ignores case and accents', async () => {
  openSelectField({ value: null, isSearchable: true });

  fireEvent.changeText(await screen.findByLabelText('Search'), 'ZUR');

  expect(screen.getByRole('radio', { name: 'Zürich' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Basel' })).toBeNull();
});
