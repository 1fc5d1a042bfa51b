import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { AdapterContext } from '../../../adapters/AdapterContext.js';
import { nativeAdapters } from '../../../adapters/nativeAdapters.js';
import { renderWithTheme } from '../../../components/testing/renderWithTheme.js';
import { getRowHeight } from './gridLayout.js';
import { Grid } from './Grid.js';

const fields = ['Site', 'Notes'].map((name) => ({ id: name, name, type: 'text', options: {} }));

async function renderGrid({ rowCount = 1, rowOverrides, hiddenFieldIds = [] }) {
  const getRow = (index) => ({
    id: String(index),
    values: { Site: `Row ${index + 1}`, Notes: null },
    pendingFieldIds: [],
    failedFieldIds: [],
    ...rowOverrides,
  });
  renderWithTheme(
    <AdapterContext value={nativeAdapters}>
      <Grid
        fields={fields}
        view={{ sorts: [], columnWidths: {}, hiddenFieldIds }}
        rowWindow={{ rowCount, getRow, setVisibleRange() {} }}
      />
    </AdapterContext>,
  );
  // Icons render again once their font has loaded.
  await act(async () => {});
}

test('scrolling far into 100,000 rows unmounts the first ones', async () => {
  await renderGrid({ rowCount: 100_000 });
  const y = 90_000 * getRowHeight(PixelRatio.getFontScale());

  fireEvent.scroll(screen.getByTestId('grid-rows'), { nativeEvent: { contentOffset: { y } } });

  expect(screen.getByText('Row 90001')).toBeOnTheScreen();
  expect(screen.queryByText('Row 1')).toBeNull();
});

test('rows past the first 100,000 are in the next section', async () => {
  await renderGrid({ rowCount: 100_002 });

  fireEvent.press(screen.getByLabelText('Later rows'));

  expect(screen.getAllByText(/^Row \d/).map((text) => text.props.children)).toEqual([
    'Row 100001',
    'Row 100002',
  ]);
});

test('a failed value is marked in its own cell only', async () => {
  await renderGrid({ rowOverrides: { failedFieldIds: ['Notes'] } });

  expect(screen.getByLabelText('Notes of Row 1')).toContainElement(
    screen.getByLabelText('Not synced'),
  );
});

test('a failed value in a hidden column is marked in the first column', async () => {
  await renderGrid({ rowOverrides: { failedFieldIds: ['Notes'] }, hiddenFieldIds: ['Notes'] });

  expect(screen.getByLabelText('Row 1')).toContainElement(screen.getByLabelText('Not synced'));
});
