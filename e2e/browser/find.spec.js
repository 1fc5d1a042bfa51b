import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { expect, test } from './support/fixtures.js';
import { openGrid } from './support/openGrid.js';

const visits = [
  { Site: 'Café Müller', Status: 'open', 'Meter reading': 900 },
  { Site: 'Harbor warehouse', Status: 'blocked', 'Meter reading': 1204.5 },
  { Site: 'South depot', Status: 'done', 'Meter reading': 3000 },
  { Site: 'West depot', Status: 'open' },
];
const sitePattern = /^(Café Müller|Harbor warehouse|(North|South|West) depot)$/;

/** Returns the sites from top to bottom. The list recycles its rows, so their DOM order differs. */
function listSites(rows) {
  return rows
    .getByRole('button', { name: sitePattern })
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => button.getAttribute('aria-label')),
    );
}

test('a table is filtered, sorted and searched offline, and remembers its view', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  for (const visit of visits) await fixture.owner.createRow(fixture.table, visit);
  const { page, rows, getButton, searchFor, setAirplaneMode } = await openGrid(openDevice, fixture);
  const expectSites = (sites) => expect.poll(() => listSites(rows)).toEqual(sites);
  const sortedSites = ['Harbor warehouse', 'Café Müller', 'North depot', 'West depot'];
  await page.getByText('Up to date').last().waitFor();
  await setAirplaneMode(true);

  await test.step('filter', async () => {
    await getButton('Filter').click();
    await getButton('Filter by Status').click();
    await page.getByRole('checkbox', { name: 'Open' }).click();
    await expect(getButton('Show 3 rows')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Blocked' }).click();
    await getButton('Show 4 rows').click();
    await expectSites(['North depot', 'Café Müller', 'Harbor warehouse', 'West depot']);
  });

  await test.step('sort', async () => {
    await getButton('Sort').click();
    await getButton('Sort by Meter reading').click();
    await page.getByRole('radio', { name: 'Highest first' }).click();
    await getButton('Done').click();
    await expectSites(sortedSites);
  });

  await test.step('search', async () => {
    await searchFor('CAFE muller');
    await expectSites(['Café Müller']);
    await searchFor('1,204.5');
    await expectSites(['Harbor warehouse']);
    await searchFor('deopt');
    await expectSites(['North depot', 'West depot']);
    await expect(page.getByText('No exact match')).toBeVisible();
  });

  await test.step('restart', async () => {
    await page.reload();
    await expectSites(sortedSites);
  });

  await test.step('remove the filter', async () => {
    await getButton('Remove Status: Open, Blocked').click();
    await expectSites(['South depot', ...sortedSites]);
  });
});
