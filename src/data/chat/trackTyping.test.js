import { EventEmitter } from 'node:events';

import { trackTyping } from './trackTyping.js';

const thread = { workspaceId: 'visits', rowId: null };

function startTracking({ connected = true } = {}) {
  const server = new EventEmitter();
  const socket = {
    connected,
    on: (event, listener) => server.on(event, listener),
    off: (event, listener) => server.off(event, listener),
    emit: jest.fn(),
  };
  const state = { userIds: [] };
  const tracker = trackTyping(socket, thread, (userIds) => (state.userIds = userIds));
  return { server, socket, state, tracker };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lists a member until five seconds after their last event', () => {
  const { server, state } = startTracking();
  server.emit('typing', { ...thread, userId: 'marco' });
  jest.advanceTimersByTime(3_000);
  server.emit('typing', { ...thread, userId: 'marco' });

  jest.advanceTimersByTime(4_999);
  expect(state.userIds).toEqual(['marco']);

  jest.advanceTimersByTime(1);
  expect(state.userIds).toEqual([]);
});

test('removes a member when their message arrives', () => {
  const { server, state } = startTracking();
  server.emit('typing', { ...thread, userId: 'marco' });

  server.emit('message:new', { ...thread, authorId: 'marco' });

  expect(state.userIds).toEqual([]);
});

test('ignores typing in another thread', () => {
  const { server, state } = startTracking();

  server.emit('typing', { ...thread, rowId: 'depot', userId: 'marco' });

  expect(state.userIds).toEqual([]);
});

test('reports typing once in three seconds', () => {
  const { socket, tracker } = startTracking();

  tracker.reportTyping();
  tracker.reportTyping();
  jest.advanceTimersByTime(3_000);
  tracker.reportTyping();

  expect(socket.emit).toHaveBeenCalledTimes(2);
});

test('reports nothing while disconnected', () => {
  const { socket, tracker } = startTracking({ connected: false });

  tracker.reportTyping();

  expect(socket.emit).not.toHaveBeenCalled();
});
