import { html } from '../../src/http/html.js';
import { renderPage } from '../../src/http/renderPage.js';

// Its own colours, so that it is not mistaken for a screen of the app.
const head = html`<style>
  :root {
    --primary: #007e76;
  }
  body {
    padding: 16px;
    background: var(--card);
  }
  .card {
    margin-top: 4vh;
    padding: 12px;
  }
  .mark {
    width: 48px;
    border-radius: 50%;
    background: var(--primary);
    color: #ffffff;
    font-size: 22px;
    font-weight: 800;
    line-height: 48px;
    text-align: center;
  }
  label {
    display: block;
    margin: 20px 0 6px;
    font-size: 14px;
    font-weight: 600;
  }
  input,
  button {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    padding: 12px;
    border: 0;
    font: inherit;
  }
  input {
    border: 1px solid var(--secondary);
    border-radius: 8px;
    background: none;
    color: inherit;
  }
  button {
    cursor: pointer;
  }
  .button {
    margin: 16px 0 8px;
    border-radius: 8px;
  }
  .link {
    background: none;
    color: var(--secondary);
    text-decoration: underline;
  }
</style>`;

export function renderLoginPage({ organizationName, email }) {
  return renderPage({
    title: `Sign in to ${organizationName}`,
    head,
    body: html`<main class="card">
      <div class="mark" aria-hidden="true">${organizationName[0]}</div>
      <h1>${organizationName}</h1>
      <p class="secondary">
        This is the development identity provider. It accepts any address without a password.
      </p>
      <form method="post">
        <label for="email">Company account</label>
        <input id="email" name="email" type="email" value="${email}" required />
        <button class="button" name="decision" value="allow">Sign in</button>
        <button class="link" name="decision" value="deny" formnovalidate>Deny access</button>
      </form>
    </main>`,
  });
}

export function renderErrorPage(description) {
  return renderPage({
    title: 'Sign-in failed',
    head,
    body: html`<main class="card">
      <h1>Sign-in failed</h1>
      <p class="secondary">${description}</p>
    </main>`,
  });
}
