import { randomUUID } from 'node:crypto';

import { accentColors } from '@fieldstone/domain';

import { createValueItems } from '../support/createApiUser.js';
import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { expect, test } from './support/fixtures.js';
import { openBoard } from './support/openBoard.js';

/** Returns a function that sends real touch events, which the browser may turn into a scroll. */
async function createTouchSender(page) {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

async function swipeLeft(page, locator) {
  const { x, y, width } = await locator.boundingBox();
  const sendTouch = await createTouchSender(page);
  const getPoints = (distance) => [{ x: x + width - 60 - distance, y: y + 50 }];
  // The events are queued together, so a slow machine cannot turn the swipe into a long press.
  await Promise.all([
    sendTouch('touchStart', getPoints(0)),
    ...[40, 80, 120, 160, 200].map((distance) => sendTouch('touchMove', getPoints(distance))),
    sendTouch('touchEnd', []),
  ]);
}

test('a swipe scrolls the board and moves no card', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const board = await openBoard(openDevice, fixture, { size: 'phone', hasTouch: true });
  await board.getCard('North depot').waitFor();

  await swipeLeft(board.page, board.getCard('North depot'));

  await expect.poll(board.getScrollOffset).toBeGreaterThan(100);
  await expect(board.liftedCard).toHaveCount(0);
  await expect(board.getCardIn('Open', 'North depot')).toBeAttached();
  expect(await fixture.getServerRow()).toMatchObject({ Status: 'open' });
});

test('a card is dragged by touch', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const board = await openBoard(openDevice, fixture, { hasTouch: true });
  const card = await board.getCard('North depot').boundingBox();
  const column = await board.getColumn('Done').boundingBox();
  const sendTouch = await createTouchSender(board.page);
  const y = card.y + 50;

  await sendTouch('touchStart', [{ x: card.x + 40, y }]);
  await board.liftedCard.waitFor();
  for (const x of [card.x + 80, column.x, column.x + 80]) await sendTouch('touchMove', [{ x, y }]);
  await board.getColumn('Done').getByTestId('drop-placeholder').waitFor();
  await sendTouch('touchEnd', []);

  await expect.poll(fixture.getServerRow).toMatchObject({ Status: 'done' });
});

test('the edge scrolls to a distant column, and the drag outlives its unmounted source', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  const labels = ['Open', ...Array.from({ length: 11 }, (_, index) => `Stage${index + 1}`)];
  const choices = labels.map((label) => ({
    id: label.toLowerCase(),
    label,
    color: accentColors[0],
  }));
  await fixture.owner.updateField(fixture.table, 'Status', { options: { choices } });
  const board = await openBoard(openDevice, fixture);

  await board.liftCard('North depot');
  await board.holdAtRightEdge();
  await expect(board.getColumn('No Status')).toBeInViewport({ ratio: 1, timeout: 30_000 });
  await expect(board.getColumn('Open')).toHaveCount(0);
  await board.holdOverColumn('Stage11');
  await board.releaseCard();

  await expect.poll(fixture.getServerRow).toMatchObject({ Status: 'stage11' });
});

test('on a phone the edge turns to the next columns', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const board = await openBoard(openDevice, fixture, { size: 'phone' });

  await board.liftCard('North depot');
  await board.holdAtRightEdge();
  await board.getColumn('No Status').getByTestId('drop-placeholder').waitFor();
  await board.releaseCard();

  await expect(board.getCardIn('No Status', 'North depot')).toBeInViewport({ ratio: 1 });
  await expect.poll(fixture.getServerRow).toMatchObject({ Status: null });
});

test('a drag continues when a colleague moves the same card', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const board = await openBoard(openDevice, fixture);
  await board.liftCard('North depot');

  await fixture.owner.setValues(fixture.row, { Status: 'blocked' });
  await board.getCardIn('Blocked', 'North depot').waitFor();
  await board.holdOverColumn('Done');
  await board.releaseCard();

  await expect.poll(fixture.getServerRow).toMatchObject({ Status: 'done' });
});

test('dropping a card that a colleague has deleted says so', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  const board = await openBoard(openDevice, fixture);
  await board.liftCard('North depot');

  await fixture.owner.deleteRow(fixture.row);
  await expect(board.getCard('North depot')).toHaveCount(0);
  await board.holdOverColumn('Done');
  await board.releaseCard();

  await expect(board.page.getByText('This row was deleted')).toBeVisible();
});

test('a long column mounts few cards and scrolls to its last one', async ({
  server,
  openDevice,
}) => {
  const fixture = await createVisitsFixture(server);
  const { owner, table, workspace } = fixture;
  const rowCount = 450;
  for (let start = 0; start < rowCount; start += 150) {
    const items = Array.from({ length: 150 }, (_, index) => {
      const row = { id: randomUUID(), table };
      const createdAt = new Date(Date.UTC(2024, 0, 1, 0, start + index)).toISOString();
      return [
        { type: 'row.create', id: row.id, data: { tableId: table.id, createdAt } },
        ...createValueItems(row, { Site: `Site ${start + index + 1}`, Status: 'done' }),
      ];
    });
    await owner.push(workspace.id, items.flat());
  }
  const board = await openBoard(openDevice, fixture);
  await board.getHeading(`Done, ${rowCount} cards`).waitFor();
  await board.getCard('Site 1').hover();

  await expect(async () => {
    await board.page.mouse.wheel(0, 50_000);
    await expect(board.getCard(`Site ${rowCount}`)).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  const cards = board.getColumn('Done').getByRole('button', { name: /^Site/ });
  expect(await cards.count()).toBeLessThan(60);
});
