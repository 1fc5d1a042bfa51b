import { emitConnectionChange } from '../../e2e/native/support/installReactNativeModules.js';
import { waitUntil } from '../../e2e/support/waitUntil.js';
import { network } from './network.js';

let listener;
let unsubscribe;

beforeEach(async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  emitConnectionChange(true);
  listener = jest.fn();
  unsubscribe = network.subscribe(listener);
  await waitUntil(() => listener.mock.calls.length > 0);
});

afterEach(() => unsubscribe());

test('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', () => {
  emitConnectionChange(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports an unknown state as connected', () => {
  emitConnectionChange(false);
  emitConnectionChange(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();

  emitConnectionChange(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', () => {
  emitConnectionChange(false);
  emitConnectionChange(true);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
