import { useEffect, useImperativeHandle } from 'react';

import { writeTemporaryFile } from './createMediaModules.js';
import { nativeDevice } from './nativeDevice.js';

/** expo-camera's native view. It takes `nativeDevice.cameraPhoto`, and fails to start without one. */
export function NativeCameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => ({
    takePicture: async () => ({ uri: writeTemporaryFile(nativeDevice.cameraPhoto) }),
  }));

  useEffect(() => {
    if (nativeDevice.cameraPhoto) onCameraReady();
    else onMountError({ nativeEvent: { message: 'No camera' } });
  }, [onCameraReady, onMountError]);

  return null;
}
