import { html } from '../../src/http/html.js';
import { renderReturnPage } from '../../src/sso/returnPage.js';

const blockingHeaders = [
  'Content-Security-Policy',
  'Cross-Origin-Opener-Policy',
  'X-Frame-Options',
];

const head = html`<script type="module">
  const appUrl = document.querySelector('a').href;
  const preview = window.opener ?? window.parent;
  if (preview === window) location.replace(appUrl);
  else preview.postMessage({ appUrl }, '*');
</script>`;

/**
 * The browser preview cannot receive a deep link. In its frame or popup this page posts the link to
 * it instead. On a phone the page opens the link, as in production.
 */
export function sendPreviewReturnPage(response, appUrl) {
  for (const name of blockingHeaders) response.removeHeader(name);
  response.type('html').send(renderReturnPage({ appUrl, head }));
}
