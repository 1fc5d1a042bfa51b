import { html } from '../http/html.js';
import { logo, renderPage } from '../http/renderPage.js';

export function renderReturnPage({ appUrl, head }) {
  return renderPage({
    title: 'Return to Fieldstone',
    head,
    body: html`<main class="card">
      ${logo}
      <h1>Return to Fieldstone</h1>
      <p class="secondary">Signing in continues in the app, on the device where you started.</p>
      <a class="button" href="${appUrl}">Open Fieldstone</a>
      <p class="secondary">You can close this page afterwards.</p>
    </main>`,
  });
}

/** A page and not a redirect, because a browser may open an app only after a tap. */
export function sendReturnPage(response, appUrl) {
  const head = html`<meta http-equiv="refresh" content="0; url=${appUrl}" />`;
  response.type('html').send(renderReturnPage({ appUrl, head }));
}
