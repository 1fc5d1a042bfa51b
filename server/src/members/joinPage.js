import { isEmailAddress } from '@fieldstone/domain';
import { html } from '../http/html.js';
import { logo, renderPage } from '../http/renderPage.js';

/** Invitation and mention mails link here. It looks nothing up, so it reveals neither invitations nor accounts. */
export function renderJoinPage({ publicUrl, email }) {
  const hasEmail = isEmailAddress(email);
  const emailParameter = hasEmail ? `&email=${encodeURIComponent(email)}` : '';
  const appUrl = `fieldstone://join?server=${encodeURIComponent(publicUrl)}${emailParameter}`;

  return renderPage({
    title: 'Continue in the Fieldstone app',
    body: html`<main class="card">
      ${logo}
      <h1>Continue in the Fieldstone app</h1>
      <p class="secondary">
        Open the app and sign in as
        ${hasEmail ? html`<strong>${email}</strong>` : 'the address that received the e-mail'}.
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
