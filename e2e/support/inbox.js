import { httpClient } from './httpClient.js';
import { waitUntil } from './waitUntil.js';

/** Returns the mail to `email`, newest first: `[{ id, subject, text, code, link }]`. */
export async function getMessages(server, email) {
  const response = await httpClient.get(`${server.inboxUrl}/messages`, { params: { to: email } });
  return response.data.messages;
}

/** Calls `requestCode` and resolves to the sign-in code that then arrives for `email`. */
export async function receiveCode(server, email, requestCode) {
  const [previousMessage] = await getMessages(server, email);
  await requestCode();
  return waitUntil(async () => {
    const messages = await getMessages(server, email);
    return messages.find(({ id, code }) => code && id > (previousMessage?.id ?? 0))?.code;
  });
}
