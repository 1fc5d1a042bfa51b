import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { expect, test } from '../support/fixtures.js';
import { openBoard } from '../support/openBoard.js';

test('a card dragged from Open to Done has the status Done after reopening', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  const { page, getCardIn, dragCard } = await openBoard(openDevice, fixture);
  await expect(getCardIn('Open', 'North depot')).toBeVisible();

  await dragCard('North depot', 'Done');

  await expect.poll(fixture.getServerRow).toMatchObject({ Status: 'done' });
  await expect(page.getByTestId('row-detail')).toHaveCount(0);
  await page.reload();
  await getCardIn('Done', 'North depot').click();
  await expect(page.getByRole('combobox', { name: 'Status' })).toContainText('Done');
});
