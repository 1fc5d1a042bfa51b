import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    // The object form of `to` is one recipient; a string would be parsed as an address list.
    sendMail: ({ to, subject, text, html }) =>
      transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text, html }),
    /** Rejects when the SMTP server is unreachable or refuses the credentials. */
    verifyConnection: () => transport.verify(),
  };
}
