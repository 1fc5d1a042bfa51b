import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp.js';

/** Signs in as `admin` and opens the section called `title`. */
export async function openAdminConsole(server, admin, title, options) {
  const app = await renderApp(server, options);
  const press = async (role, name) => app.user.press(await screen.findByRole(role, { name }));
  const openSection = (name) => press('link', new RegExp(`^${name}(,|$)`));
  await app.signIn(admin);
  await press('tab', 'Admin');
  await openSection(title);
  return { ...app, press, openSection, pressButton: (name) => press('button', name) };
}

/** Creates a key for all workspaces from the API keys section, and leaves it on the screen. */
export async function createKeyOnScreen(app, label) {
  await app.pressButton('New key');
  await app.user.paste(await screen.findByLabelText('Label'), label);
  await app.press('radio', 'All workspaces');
  await app.pressButton('Create key');
  await screen.findByRole('heading', { name: 'Copy your new key' });
}
