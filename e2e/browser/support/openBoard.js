import { expect } from './fixtures.js';
import { openGrid } from './openGrid.js';

/** Returns locators and pointer actions for the Cards view on `page`. */
export function createBoardDriver(page) {
  const board = page.getByTestId('card-board');
  const liftedCard = page.getByTestId('lifted-card');
  const getColumn = (label) => page.getByTestId(`column-${label}`);
  const getCard = (title, scope = board) => scope.getByRole('button', { name: title, exact: true });

  /** Presses the card and holds it until it is lifted. */
  async function liftCard(title) {
    await getCard(title).hover();
    await page.mouse.down();
    await liftedCard.waitFor();
  }

  async function holdOverColumn(label) {
    const { x, y, width } = await getColumn(label).boundingBox();
    await page.mouse.move(x + width / 2, y + 140, { steps: 5 });
    await getColumn(label).getByTestId('drop-placeholder').waitFor();
  }

  async function holdAtRightEdge() {
    const { x, y, width } = await board.boundingBox();
    await page.mouse.move(x + width - 4, y + 140, { steps: 5 });
  }

  async function releaseCard() {
    await page.mouse.up();
    await expect(liftedCard).toHaveCount(0);
  }

  return {
    liftedCard,
    getColumn,
    getCard,
    getCardIn: (label, title) => getCard(title, getColumn(label)),
    getHeading: (name) => board.getByRole('heading', { name, exact: true }),
    getScrollOffset: () => page.getByTestId('board-columns').evaluate((view) => view.scrollLeft),
    showCards: () => page.getByRole('radio', { name: 'Cards' }).click(),
    liftCard,
    holdOverColumn,
    holdAtRightEdge,
    releaseCard,

    async dragCard(title, label) {
      await liftCard(title);
      await holdOverColumn(label);
      await releaseCard();
    },
  };
}

/** Like `openGrid`, and switches to the Cards view. */
export async function openBoard(openDevice, fixture, options) {
  const device = await openGrid(openDevice, fixture, options);
  const driver = createBoardDriver(device.page);
  await driver.showCards();
  return { ...device, ...driver };
}
