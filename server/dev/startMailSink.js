import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './inboxPage.js';

const LOOPBACK = '127.0.0.1';
const MAXIMUM_MESSAGE_COUNT = 5000;

async function parseMessage(stream, { envelope }) {
  const mail = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    subject: mail.subject,
    text: mail.text,
    html: mail.html,
    code: /^(\d{6}) is your /.exec(mail.subject)?.[1] ?? null,
    link: /https?:\/\/\S+/.exec(mail.text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

function createInboxApp({ messages, testLogins }) {
  const app = express();
  // The inbox holds sign-in codes, so of all web pages only the local preview may read it.
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ }));

  app.get('/', (request, response) => {
    response.send(renderInboxPage({ messages: messages.slice(0, 50), testLogins }));
  });

  app.get('/messages', (request, response) => {
    const to = request.query.to?.trim().toLowerCase();
    response.json({ messages: messages.filter((message) => !to || message.to === to) });
  });

  app.get('/messages/:id', (request, response) => {
    const message = messages.find(({ id }) => String(id) === request.params.id);
    if (!message) return response.sendStatus(404);
    response.set('Content-Security-Policy', "script-src 'none'").send(message.html);
  });

  return app;
}

/**
 * Starts an SMTP server on loopback that delivers nothing, and an inbox for what it receives:
 * a page at `inboxUrl`, and `GET /messages?to=` with the newest message first.
 */
export async function startMailSink({ inboxPort = 0, testLogins = [], onMessage } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.unshift({ id: (messages[0]?.id ?? 0) + 1, ...message });
        messages.splice(MAXIMUM_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail sink: ${error.message}`));

  const inboxServer = createInboxApp({ messages, testLogins }).listen(inboxPort, LOOPBACK);
  await once(inboxServer, 'listening');
  await once(smtpServer.listen(0, LOOPBACK), 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtpServer.server.address().port}`,
    inboxUrl: `http://${LOOPBACK}:${inboxServer.address().port}`,
    async stop() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
