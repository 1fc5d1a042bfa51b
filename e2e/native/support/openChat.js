import { screen } from '@testing-library/react-native';

import { waitUntil } from '../../support/waitUntil.js';
import { renderApp } from './renderApp.js';

export const findInput = () => screen.findByLabelText('Message');

/** Adds the steps of the Chat screen to a rendered app. */
export function addChatSteps(app) {
  const press = async (role, name) => app.user.press(await screen.findByRole(role, { name }));
  return {
    ...app,
    press,

    async showChat() {
      await press('button', /^Site visits,/);
      await press('tab', 'Chat');
      await findInput();
    },

    async sendMessage(text) {
      await app.user.paste(await findInput(), text);
      await press('button', 'Send');
      await waitUntil(() => screen.getByLabelText('Message').props.value === '');
    },

    async chooseMessageAction(body, actionName) {
      await app.user.longPress(await screen.findByText(body));
      await press('menuitem', actionName);
    },
  };
}

/** Signs in as the fixture's `member` on a phone and opens the workspace's Chat tab. */
export async function openChat(server, { member }) {
  const chat = addChatSteps(await renderApp(server, { size: 'phone' }));
  await chat.signIn(member);
  await chat.showChat();
  return chat;
}
