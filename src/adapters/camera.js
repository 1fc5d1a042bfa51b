import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/**
 * The live picture. After `onReady`, `ref.current.takePhoto()` resolves to a temporary file's URI.
 * `onError` reports a camera that is missing or in use.
 *
 * @param {'back' | 'front'} props.facing
 * @param {'auto' | 'on' | 'off'} props.flash
 */
function Viewfinder({ ref, facing, flash, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraRef.current.takePictureAsync({ quality: 0.9 })).uri,
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={flash}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = {
  /** Asks the user unless they have decided, and resolves to whether the camera may be used. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
