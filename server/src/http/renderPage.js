import { html } from './html.js';

export const logo = html`<svg viewBox="0 0 48 48" width="48" height="48" aria-hidden="true">
  <rect width="48" height="48" rx="14" fill="#0b2f5e" />
  <rect x="11" y="11" width="9" height="7" rx="3" fill="#fff" />
  <rect x="22" y="11" width="16" height="7" rx="3" fill="#fff" />
  <rect x="11" y="20.5" width="12" height="7" rx="3" fill="#80bcff" />
  <rect x="25" y="20.5" width="8" height="7" rx="3" fill="#ffc978" />
  <rect x="11" y="30" width="9" height="7" rx="3" fill="#80bcff" />
</svg>`;

const styles = html`<style>
  :root {
    color-scheme: light dark;
    --page: #eef3fa;
    --card: #ffffff;
    --inset: #e7eef8;
    --text: #102640;
    --secondary: #506582;
    --primary: #095ec2;
    --accent: #095ec2;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #07101b;
      --card: #111e2e;
      --inset: #192b3f;
      --text: #f1f6fc;
      --secondary: #aabfd5;
      --primary: #1866ce;
      --accent: #80bcff;
    }
  }
  body {
    margin: 0;
    padding: 32px 16px;
    background: var(--page);
    color: var(--text);
    font:
      16px/1.4 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 12px 0 8px;
    font-size: 26px;
    font-weight: 800;
    line-height: 1.2;
  }
  a {
    color: var(--accent);
  }
  .card {
    max-width: 400px;
    margin: 8vh auto 0;
    padding: 28px;
    border-radius: 21px;
    background: var(--card);
  }
  .secondary {
    color: var(--secondary);
  }
  .inset {
    padding: 12px 16px;
    border-radius: 15px;
    background: var(--inset);
    user-select: all;
  }
  .button {
    display: block;
    margin: 24px 0;
    padding: 14px;
    border-radius: 15px;
    background: var(--primary);
    color: #ffffff;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
</style>`;

/** Returns a complete HTML document in the product's style. `head` and `body` come from `html`. */
export function renderPage({ title, head, body }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${styles} ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
