import { limits } from '@fieldstone/domain';
import { AttachMenu } from '../attachments/AttachMenu.js';
import { useFilePicker } from '../attachments/useFilePicker.js';
import { IconButton } from '../ui/index.js';

/** The attach and camera buttons of a composer that holds `fileCount` files. */
export function ComposerFileButtons({ fileCount, hasCameraButton, onFiles }) {
  const maximumCount = limits.attachmentsPerMessage - fileCount;
  const { takePhoto } = useFilePicker({ maximumCount });
  return (
    <>
      <AttachMenu maximumCount={maximumCount} onFiles={onFiles} />
      {hasCameraButton && (
        <IconButton
          icon="camera-outline"
          accessibilityLabel="Take a photo"
          onPress={async () => onFiles(await takePhoto())}
        />
      )}
    </>
  );
}
