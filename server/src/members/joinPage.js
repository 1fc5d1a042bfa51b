import { isEmailAddress } from '@fieldstone/domain';
import { html } from '../http/html.js';
import { logo, renderPage } from '../http/renderPage.js';

/** The page looks nothing up, so it reveals neither invitations nor accounts. */
export function renderJoinPage({ publicUrl, email }) {
  const hasEmail = isEmailAddress(email);
  const emailParameter = hasEmail ? `&email=${encodeURIComponent(email)}` : '';
  const appUrl = `fieldstone://join?server=${encodeURIComponent(publicUrl)}${emailParameter}`;

  return renderPage({
    title: 'Join your team on Fieldstone',
    body: html`<main class="card">
      ${logo}
      <h1>Join your team on Fieldstone</h1>
      <p class="secondary">
        Open the app and sign in as
        ${hasEmail ? html`<strong>${email}</strong>` : 'the address that was invited'}. The
        workspace will be waiting for you.
      </p>
      <a class="button" href="${appUrl}">Open Fieldstone</a>
      <p class="secondary">
        If nothing opens, install Fieldstone on this device, then enter this server address on the
        sign-in screen:
      </p>
      <p class="inset">${publicUrl}</p>
    </main>`,
  });
}
