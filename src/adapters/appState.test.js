import { emitAppStateChange } from '../../e2e/native/support/installReactNativeModules.js';
import { appState } from './appState.js';

test('reports only the foreground state as active', () => {
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((state) => emitAppStateChange(state));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  appState.subscribe(listener)();

  emitAppStateChange('background');

  expect(listener).not.toHaveBeenCalled();
});
