import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp.js';

/** Signs in as the fixture's `member` and opens its workspace. Resolves once the rows are shown. */
export async function openGrid(server, { member, workspace }, options) {
  const app = await renderApp(server, options);
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  await app.signIn(member);
  await pressButton(new RegExp(`^${workspace.name},`));
  await screen.findByLabelText('North depot');
  return { ...app, pressButton };
}
