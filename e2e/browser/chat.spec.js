import { createChatFixture, createNotes } from '../support/createChatFixture.js';
import { expect, test } from './support/fixtures.js';
import { openChat } from './support/openChat.js';

const getTop = async (locator) => Math.round((await locator.boundingBox()).y);

/** Opens the chat as the member, who has read `bodies` and has not read `unreadBodies`. */
async function openHistory({ server, openDevice }, bodies, unreadBodies = []) {
  const fixture = await createChatFixture(server);
  const messageIds = await fixture.receiveMessages(bodies);
  await fixture.markAllRead(fixture.member);
  if (unreadBodies.length > 0) await fixture.receiveMessages(unreadBodies);
  const chat = await openChat(openDevice, { ...fixture, user: fixture.member });
  return { ...fixture, ...chat, messageIds };
}

/**
 * Resolves when the list's offset and size have not changed for 30 frames. In a browser, FlashList
 * corrects its offset from JavaScript and drops scroll events meanwhile; on a phone it does not.
 */
function waitUntilListIsStill({ list }) {
  return list.evaluate(async (element) => {
    let lastState;
    for (let stillFrameCount = 0; stillFrameCount < 30; stillFrameCount += 1) {
      await new Promise(requestAnimationFrame);
      const state = `${element.scrollTop}/${element.scrollHeight}`;
      if (state !== lastState) stillFrameCount = 0;
      lastState = state;
    }
  });
}

/** Turns the mouse wheel over the list, and resolves when the list has stopped. */
async function scrollList({ page, list }, distance) {
  await waitUntilListIsStill({ list });
  await list.hover({ position: { x: 5, y: 100 } });
  const scrolling = await list.evaluateHandle((element) => ({
    end: new Promise((resolve) => element.addEventListener('scrollend', () => resolve(), true)),
  }));
  await page.mouse.wheel(0, distance);
  await scrolling.evaluate(({ end }) => end);
  await waitUntilListIsStill({ list });
}

test('opens at the first unread message and marks only what was in view', async ({
  server,
  openDevice,
}) => {
  const notes = createNotes(220);
  const chat = await openHistory({ server, openDevice }, notes.slice(0, 70), notes.slice(70));

  await expect(chat.getMessage('Note 71')).toBeInViewport();
  await expect.poll(chat.getLastReadBody).toMatch(/^Note 8\d$/);
  await expect(chat.getMessage(await chat.getLastReadBody())).toBeInViewport();
  await expect(chat.page.getByText('New messages')).toBeInViewport();

  await chat.page.getByRole('button', { name: /^Jump to latest, 13\d unread messages/ }).click();

  await expect(chat.getMessage('Note 220')).toBeInViewport();
  await expect.poll(chat.getLastReadBody).toBe('Note 220');
});

test('follows a new message at the end, and stays put further up', async ({
  server,
  openDevice,
}) => {
  const chat = await openHistory({ server, openDevice }, createNotes(40));
  await expect(chat.getMessage('Note 40')).toBeInViewport();
  await chat.receiveMessages(['First arrival']);
  await expect(chat.getMessage('First arrival')).toBeInViewport({ ratio: 1 });
  await expect.poll(chat.getLastReadBody).toBe('First arrival');

  await scrollList(chat, -500);
  const top = await getTop(chat.getMessage('Note 22'));
  await chat.receiveMessages(['Second arrival']);

  await expect(chat.getButton('Jump to latest, 1 unread message')).toBeVisible();
  expect(await getTop(chat.getMessage('Note 22'))).toBe(top);
});

test('keeps its position while older messages load', async ({ server, openDevice }) => {
  const chat = await openHistory({ server, openDevice }, createNotes(200));
  await expect(chat.getMessage('Note 200')).toBeInViewport();
  await waitUntilListIsStill(chat);
  const scrollDistance = 300;

  // The first window ends at Note 151, so these steps cross a load.
  for (let number = 192; number > 140; number -= 7) {
    const message = chat.getMessage(`Note ${number}`);
    const top = await getTop(message);
    await scrollList(chat, -scrollDistance);
    await expect
      .poll(async () => Math.abs((await getTop(message)) - top - scrollDistance))
      .toBeLessThan(2);
  }
});

test('a quote jumps to a message outside the loaded window', async ({ server, openDevice }) => {
  const chat = await openHistory({ server, openDevice }, createNotes(200));
  await chat.receiveMessages(['About this'], { replyToId: chat.messageIds[29] });

  await chat.getButton('In reply to Marco Rossi: Note 30').click();

  await expect(chat.page.getByTestId('highlighted-message')).toContainText('Note 30');
  await expect(chat.getMessage('Note 30')).toBeInViewport();
});

test('a backlog that arrives after a reconnect is read from its start', async ({
  server,
  openDevice,
}) => {
  const chat = await openHistory({ server, openDevice }, ['Morning']);
  await expect(chat.getMessage('Morning')).toBeInViewport();
  await chat.setAirplaneMode(true);
  await chat.receiveMessages(createNotes(120));

  await chat.setAirplaneMode(false);

  await expect.poll(chat.getLastReadBody).toMatch(/^Note 1\d$/);
  await expect(chat.getMessage('Note 1')).toBeInViewport();
  await expect(chat.page.getByText('New messages')).toBeInViewport();
});

test('a burst that fits the screen comes into view', async ({ server, openDevice }) => {
  const chat = await openHistory({ server, openDevice }, createNotes(40));
  await expect(chat.getMessage('Note 40')).toBeInViewport();

  await chat.receiveMessages(['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight']);

  await expect(chat.getMessage('Eight')).toBeInViewport({ ratio: 1 });
  await expect.poll(chat.getLastReadBody).toBe('Eight');
});

test('stays at the latest message when the device is rotated', async ({ server, openDevice }) => {
  const chat = await openHistory({ server, openDevice }, createNotes(60));
  await expect(chat.getMessage('Note 60')).toBeInViewport();

  await chat.page.setViewportSize({ width: 852, height: 393 });
  await chat.receiveMessages(['After rotation']);

  await expect(chat.getMessage('After rotation')).toBeInViewport();
});
