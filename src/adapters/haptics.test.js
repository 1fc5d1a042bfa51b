import { requireNativeModule } from 'expo';

import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { haptics } from './haptics.js';

afterEach(resetNativeDevice);

test.each([
  ['playLift', 'medium'],
  ['playDrop', 'light'],
  ['playSuccess', 'success'],
  ['playError', 'error'],
])('%s plays the %s feedback', (method, feedback) => {
  haptics[method]();

  expect(nativeDevice.hapticEvents).toEqual([feedback]);
});

test('does not fail the caller when the device cannot vibrate', async () => {
  const impactAsync = jest.spyOn(requireNativeModule('ExpoHaptics'), 'impactAsync');
  impactAsync.mockRejectedValueOnce(new Error('No vibrator'));

  expect(await haptics.playLift()).toBeUndefined();
});
