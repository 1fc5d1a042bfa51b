/**
 * Sends a `message.create` item as `message:send`.
 *
 * @returns {Promise<object | null>} The server's `ok` or `failed` result. Null when the outcome is
 *   unknown: after a timeout, a disconnection, an abort or a transient server fault.
 */
export function emitMessage(socket, { workspaceId, item }, { timeout, signal }) {
  // Socket.IO would buffer the event and send it after reconnecting, when it may be outdated.
  if (!socket.connected || signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    const payload = { ...item.data, workspaceId, clientId: item.id };
    socket.timeout(timeout).emit('message:send', payload, (error, result) => {
      resolve(!error && ['ok', 'failed'].includes(result?.status) ? result : null);
    });
  });
}
