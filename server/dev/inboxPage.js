import { html } from '../src/http/html.js';
import { logo, renderPage } from '../src/http/renderPage.js';

const head = html`<style>
    header,
    main {
      display: flex;
      flex-wrap: wrap;
      gap: 16px;
      max-width: 1040px;
      margin: 0 auto 24px;
      align-items: flex-start;
    }
    header h1,
    header p,
    article p,
    aside p {
      margin: 0;
    }
    h2 {
      margin: 0;
      font-size: 17px;
    }
    #messages {
      flex: 2 1 420px;
    }
    article,
    aside {
      padding: 18px 20px;
      margin-bottom: 12px;
      border-radius: 21px;
      background: var(--card);
    }
    article {
      display: flex;
      flex-wrap: wrap;
      gap: 12px;
      align-items: center;
    }
    article > div {
      flex: 1 1 240px;
    }
    aside {
      flex: 1 1 260px;
    }
    aside div {
      margin-top: 14px;
    }
    .secondary {
      font-size: 14px;
    }
    .code {
      font:
        800 26px/1 ui-monospace,
        monospace;
      letter-spacing: 3px;
    }
    .address {
      user-select: all;
    }
  </style>
  <script type="module">
    // The list is replaced only when it has changed, so that a selected code stays selected.
    setInterval(async () => {
      const response = await fetch('/').catch(() => null);
      if (!response) return;
      const page = new DOMParser().parseFromString(await response.text(), 'text/html');
      const current = document.getElementById('messages');
      const latest = page.getElementById('messages');
      if (latest.innerHTML !== current.innerHTML) current.replaceWith(latest);
    }, 1500);
  </script>`;

const emptyState = html`<article>
  <div>
    <h2>No mail yet</h2>
    <p class="secondary">Enter an address on the app’s sign-in screen. Its code appears here.</p>
  </div>
</article>`;

function renderMessage({ id, to, subject, code, receivedAt }) {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  return html`<article>
    <div>
      <h2>${to}</h2>
      <p class="secondary">${code ? 'Sign-in code' : subject} · ${time}</p>
    </div>
    ${code && html`<p class="inset code">${code}</p>`}
    <a href="/messages/${id}">Open</a>
  </article>`;
}

function renderLogin({ email, description }) {
  return html`<div>
    <p class="address">${email}</p>
    <p class="secondary">${description}</p>
  </div>`;
}

export function renderInboxPage({ messages, testLogins }) {
  const logins = html`<aside>
    <h2>Test logins</h2>
    ${testLogins.map(renderLogin)}
  </aside>`;
  return renderPage({
    title: 'Fieldstone development inbox',
    head,
    body: html`<header>
        ${logo}
        <div>
          <h1>Development inbox</h1>
          <p class="secondary">Every mail that the server sends. None leaves this computer.</p>
        </div>
      </header>
      <main>
        <section id="messages" aria-live="polite">
          ${messages.length > 0 ? messages.map(renderMessage) : emptyState}
        </section>
        ${testLogins.length > 0 ? logins : null}
      </main>`,
  });
}
