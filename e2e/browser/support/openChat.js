import { signInAndSync } from './sharedTable.js';

/** Returns the locators and steps of the Chat screen on `page`. */
export function getChatControls(page) {
  const input = page.getByRole('textbox', { name: 'Message', exact: true });
  const list = page.getByTestId('message-list');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  return {
    input,
    list,
    getButton,
    getMessage: (body) => list.getByText(body, { exact: true }),
    getDeliveryMark: (name) => list.getByRole('img', { name, exact: true }),
    async sendMessage(text) {
      await input.fill(text);
      await getButton('Send').click();
    },
  };
}

/** Signs in as `user`, opens the workspace's Chat tab, and adds its controls to the device. */
export async function openChat(openDevice, { user, workspace }, options) {
  const device = await openDevice(options);
  const { page } = device;
  await signInAndSync(device, user);
  await page.getByRole('button', { name: new RegExp(`^${workspace.name},`) }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  const controls = getChatControls(page);
  await controls.input.waitFor();
  return { ...device, ...controls };
}
