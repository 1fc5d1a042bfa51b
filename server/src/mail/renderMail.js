import { html } from '../http/html.js';

const FONT = 'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

function renderCode(code) {
  return html`<p
    style="margin:24px 0;padding:16px;border-radius:15px;background:#e7eef8;font-size:32px;font-weight:800;letter-spacing:6px;text-align:center"
  >
    ${code}
  </p>`;
}

function renderLink({ url, label }) {
  return html`<p style="margin:24px 0">
    <a
      href="${url}"
      style="display:inline-block;padding:14px 24px;border-radius:15px;background:#095ec2;color:#ffffff;font-weight:700;text-decoration:none"
      >${label}</a
    >
  </p>`;
}

/**
 * Returns `{subject, text, html}` for the mailer. Every argument is plain text and is escaped.
 * `code` and `link` (`{url, label}`) are optional.
 */
export function renderMail({ subject, heading, paragraphs, code, link, footer }) {
  const textBlocks = [heading, ...paragraphs, code, link && `${link.label}: ${link.url}`, footer];
  const document = html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:32px 16px;background:#eef3fa;color:#102640;${FONT}">
        <div
          style="max-width:440px;margin:0 auto;padding:28px;border-radius:21px;background:#ffffff;font-size:16px;line-height:22px"
        >
          <p style="margin:0;color:#095ec2;font-weight:800">Fieldstone</p>
          <h1 style="margin:12px 0;font-size:23px;line-height:31px">${heading}</h1>
          ${paragraphs.map((paragraph) => html`<p style="margin:12px 0">${paragraph}</p>`)}
          ${code && renderCode(code)} ${link && renderLink(link)}
          <p style="margin:0;color:#506582;font-size:14px;line-height:19px">${footer}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: textBlocks.filter(Boolean).join('\n\n'), html: document.toString() };
}
