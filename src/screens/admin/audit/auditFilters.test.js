import { emptyFilters, getAuditParameters, listRecentPeriods } from './auditFilters.js';

test('a period runs from the local start of its first day to the end of its last', () => {
  const period = { firstDay: '2024-05-20', lastDay: '2024-05-21' };

  expect(getAuditParameters({ ...emptyFilters, period })).toEqual({
    from: new Date(2024, 4, 20).toISOString(),
    to: new Date(2024, 4, 22).toISOString(),
  });
});

test('a recent period counts today as one of its days', () => {
  const periods = listRecentPeriods(new Date(2024, 4, 21, 9));

  expect(periods.map(({ firstDay }) => firstDay)).toEqual([
    '2024-05-21',
    '2024-05-15',
    '2024-04-22',
  ]);
});
