import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * Decides the answer to one request. A string `body` is HTML, a Buffer is a file or a form, and
 * any other is JSON.
 *
 * @callback Handler
 * @param {{ method: string, path: string, url: string, body?: object }} request
 * @param {(request: object) => Promise<object | null>} forward Calls the next handler or the server.
 * @returns {Promise<{ status: number, body?: unknown } | null>} Null closes the connection.
 */

function parseBody(bytes, headers) {
  if (bytes.length === 0) return undefined;
  if (!headers['content-type']?.startsWith('application/json')) return bytes;
  return JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
}

function encodeBody(body) {
  return Buffer.isBuffer(body) ? body : JSON.stringify(body);
}

async function readRequest(incoming) {
  const { method, url, headers } = incoming;
  const body = parseBody(await readBuffer(incoming), headers);
  const { authorization, 'content-type': contentType } = headers;
  return { method, url, path: url.split('?')[0], authorization, contentType, body };
}

async function sendToServer(server, { method, url, authorization, contentType, body }) {
  const headers = {
    ...(authorization && { authorization }),
    ...(body && { 'content-type': Buffer.isBuffer(body) ? contentType : 'application/json' }),
  };
  const outgoing = createRequest(server.url + url, { method, headers });
  const [incoming] = await once(outgoing.end(encodeBody(body)), 'response');
  return {
    status: incoming.statusCode,
    body: parseBody(await readBuffer(incoming), incoming.headers),
  };
}

function writeResponse(outgoing, { status, body }) {
  const isHtml = typeof body === 'string';
  outgoing.writeHead(status, { 'content-type': isHtml ? 'text/html' : 'application/json' });
  outgoing.end(isHtml ? body : encodeBody(body));
}

function forwardWebSocket(server, { url, headers }, deviceSocket) {
  const { hostname, port } = new URL(server.url);
  const serverSocket = connect(Number(port), hostname);
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  serverSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  for (const [source, destination] of [
    [deviceSocket, serverSocket],
    [serverSocket, deviceSocket],
  ]) {
    source.on('error', () => source.destroy()).on('close', () => destination.destroy());
    source.pipe(destination);
  }
}

/** Starts an HTTP proxy to `server` on a free loopback port, in which tests change requests. */
export async function startInterceptor(server) {
  let handlers = [];

  function handleRequest(request, [handler, ...nextHandlers]) {
    // A broken connection to the server reaches the device as a broken connection.
    if (!handler) return sendToServer(server, request).catch(() => null);
    return handler(request, (nextRequest) => handleRequest(nextRequest, nextHandlers));
  }

  const httpServer = createServer(async (incoming, outgoing) => {
    // Reading fails when the device disconnects in the middle of its request.
    const request = await readRequest(incoming).catch(() => null);
    const response = request && (await handleRequest(request, handlers));
    if (response) writeResponse(outgoing, response);
    else outgoing.destroy();
  });
  const deviceSockets = [];
  httpServer.on('upgrade', (incoming, socket) => {
    deviceSockets.push(socket);
    forwardWebSocket(server, incoming, socket);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  /**
   * Adds a handler for `path`, or for every request when it is null, and returns a function that
   * removes it. The handler added last is nearest to the device.
   *
   * @param {Handler} handler
   */
  function intercept(path, handler) {
    const pathHandler = (request, forward) =>
      path === null || request.path === path ? handler(request, forward) : forward(request);
    handlers = [pathHandler, ...handlers];
    return () => {
      handlers = handlers.filter((candidate) => candidate !== pathHandler);
    };
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    intercept,

    /** Holds back what the server sends on the open WebSockets, and returns a function to release it. */
    holdSocketEvents() {
      const heldSockets = deviceSockets.filter((socket) => !socket.destroyed);
      heldSockets.forEach((socket) => socket.cork());
      return () => heldSockets.forEach((socket) => socket.uncork());
    },

    interceptOnce(path, handler) {
      const removeHandler = intercept(path, (request, forward) => {
        removeHandler();
        return handler(request, forward);
      });
    },

    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
