import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { camera } from './camera.js';

afterEach(resetNativeDevice);

function renderViewfinder() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder facing="back" flash="auto" {...props} />);
  return props;
}

test('reports a denied permission', async () => {
  nativeDevice.deniedPermissions = ['camera'];

  expect(await camera.requestPermission()).toBe(false);
});

test('takes a photo once it is ready', async () => {
  nativeDevice.cameraPhoto = 'photo';
  const { ref, onReady } = renderViewfinder();

  expect(onReady).toHaveBeenCalled();
  expect(await ref.current.takePhoto()).toMatch(/^file:/);
});

test('reports a camera that does not start', () => {
  expect(renderViewfinder().onError).toHaveBeenCalled();
});
