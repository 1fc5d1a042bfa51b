import { failures } from '@fieldstone/domain';

import { addFailedEntries, listFailedEntries } from '../../database/failedEntries.js';
import { createLocalSession } from '../testing/createLocalSession.js';
import { readFailedRows } from './failedRows.js';

test('reads the latest values of each row in a failed table', async () => {
  const session = await createLocalSession();
  const items = [
    { type: 'table.create', id: 'table', data: { name: 'Visits' } },
    { type: 'field.create', id: 'site', data: { name: 'Site', type: 'text', options: {} } },
    { type: 'value.set', rowId: 'first', fieldId: 'site', data: 'North' },
    { type: 'value.set', rowId: 'second', fieldId: 'site', data: 'Quarry' },
    { type: 'value.set', rowId: 'first', fieldId: 'site', data: 'North depot' },
  ];
  await session.database.write((transaction) =>
    addFailedEntries(transaction, 'workspace', [{ failure: failures.forbidden, items }]),
  );
  const [entry] = await session.database.read(listFailedEntries);

  const rows = await readFailedRows(session, entry);
  await session.close();

  expect(rows).toMatchObject([
    [{ field: { name: 'Site' }, data: 'North depot' }],
    [{ field: { name: 'Site' }, data: 'Quarry' }],
  ]);
});
