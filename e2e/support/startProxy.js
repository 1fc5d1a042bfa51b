import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts one device's TCP connection to the server, on a free loopback port. While it is
 * unreachable, it closes open connections, WebSockets included, and resets new ones.
 */
export async function startProxy(server) {
  const { hostname, port } = new URL(server.url);
  const sockets = new Set();
  let isReachable = true;

  function forward(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const proxyServer = createServer((deviceSocket) => {
    if (!isReachable) {
      deviceSocket.resetAndDestroy();
      return;
    }
    const serverSocket = connect(Number(port), hostname);
    forward(deviceSocket, serverSocket);
    forward(serverSocket, deviceSocket);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxyServer.address().port}`,
    setReachable(value) {
      isReachable = value;
      if (!isReachable) closeConnections();
    },
    async stop() {
      closeConnections();
      await new Promise((resolve) => proxyServer.close(resolve));
    },
  };
}
