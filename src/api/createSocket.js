import { io } from 'socket.io-client';

/** Returns a Socket.IO client that is not connected yet. `serverUrl` may have a path prefix. */
export function createSocket({ serverUrl, token }) {
  const { origin, pathname } = new URL(serverUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}
