import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { waitUntil } from '../../support/waitUntil.js';
import { renderApp } from './renderApp.js';

export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

/**
 * Signs in to a new `createVisitsFixture` and shows its table. Resolves to the fixture with `app`
 * and the user's actions.
 */
export async function openVisitsTable(server, { size, ...fixtureOptions } = {}) {
  const fixture = await createVisitsFixture(server, fixtureOptions);
  const app = await renderApp(server, { size });
  const pressButton = async (name) => app.user.press(await findButton(name));

  async function openTable() {
    await pressButton(/^Site visits,/);
    await findButton('North depot');
  }

  await app.signIn(fixture.member);
  await openTable();

  return {
    ...fixture,
    app,
    pressButton,
    enterText: async (name, text) => app.user.paste(await screen.findByLabelText(name), text),

    async saveForm() {
      await pressButton('Save');
      await waitUntil(() => queryButton('Save') === null);
    },

    async restartOnTable() {
      await app.restart();
      await openTable();
    },
  };
}

/** Like `openVisitsTable`, and opens the row "North depot". */
export async function openVisitRow(server, options) {
  const visits = await openVisitsTable(server, options);
  await visits.pressButton('North depot');
  await screen.findByRole('heading', { name: 'North depot' });
  return visits;
}
