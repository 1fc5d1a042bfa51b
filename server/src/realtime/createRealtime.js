import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { authenticateToken } from '../auth/sessions.js';
import { ApiError } from '../errors.js';
import { listenToEvents } from './listenToEvents.js';

// There are no workspace rooms: senders list the current members, so a removal applies at once.
const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The adapter never releases a lost LISTEN connection, which would use up the pool. */
function createAdapterPool(pool) {
  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      return client;
    },
  };
}

export function createRealtime(context, httpServer) {
  const { database, config, logger } = context;
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(createAdapterPool(database.pool), {
      errorHandler: (error) => logger.warn({ err: error }, 'Realtime event was not published'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      socket.data.session = await authenticateToken(
        { database, config },
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      const isExpected = error instanceof ApiError;
      if (!isExpected) logger.error({ err: error }, 'Socket authentication failed');
      const { code, message } = isExpected ? error : new ApiError('internal_error');
      next(Object.assign(new Error(message), { data: { code } }));
    }
  });

  io.on('connection', (socket) => {
    const { session } = socket.data;
    socket.join([getUserRoom(session.user.id), getSessionRoom(session.id)]);
    listenToEvents(context, socket);
    // A session that ended after the handshake's check was not in its room to be disconnected.
    authenticateToken(context, socket.handshake.auth.token).catch(() => socket.disconnect(true));
  });

  return {
    io,
    emitToUsers({ userIds, exceptSessionId, event, payload }) {
      // Socket.IO treats an empty room list as every socket.
      if (userIds.length === 0) return;
      const excludedRooms = exceptSessionId ? [getSessionRoom(exceptSessionId)] : [];
      io.to(userIds.map(getUserRoom)).except(excludedRooms).emit(event, payload);
    },
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    /** Also closes the HTTP server, and resolves when its connections have ended. */
    close: () => io.close(),
  };
}
