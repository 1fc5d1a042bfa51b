const reportInterval = 3_000;
// Longer than `reportInterval`, so that a member who keeps typing stays listed.
const typingDuration = 5_000;

/**
 * Follows who types in one thread, and calls `onChange(userIds)` when that changes.
 *
 * @returns {{ reportTyping: () => void, stop: () => void }} Call `reportTyping` on each keystroke.
 */
export function trackTyping(socket, { workspaceId, rowId }, onChange) {
  const expiryTimersByUserId = new Map();
  let throttleTimer = null;

  const isSameThread = (event) =>
    event.workspaceId === workspaceId && (event.rowId ?? null) === rowId;

  function removeUser(userId) {
    clearTimeout(expiryTimersByUserId.get(userId));
    if (expiryTimersByUserId.delete(userId)) onChange([...expiryTimersByUserId.keys()]);
  }

  function onTyping(event) {
    if (!isSameThread(event)) return;
    const previousTimer = expiryTimersByUserId.get(event.userId);
    clearTimeout(previousTimer);
    const timer = setTimeout(() => removeUser(event.userId), typingDuration);
    expiryTimersByUserId.set(event.userId, timer);
    if (previousTimer === undefined) onChange([...expiryTimersByUserId.keys()]);
  }

  function onMessage(message) {
    if (isSameThread(message)) removeUser(message.authorId);
  }

  socket.on('typing', onTyping);
  socket.on('message:new', onMessage);

  return {
    reportTyping() {
      // Socket.IO would buffer the event and send it after reconnecting.
      if (throttleTimer !== null || !socket.connected) return;
      socket.emit('typing', { workspaceId, rowId });
      throttleTimer = setTimeout(() => (throttleTimer = null), reportInterval);
    },

    stop() {
      socket.off('typing', onTyping);
      socket.off('message:new', onMessage);
      clearTimeout(throttleTimer);
      [...expiryTimersByUserId.keys()].forEach(removeUser);
    },
  };
}
