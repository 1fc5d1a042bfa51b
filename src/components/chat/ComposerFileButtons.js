import { limits } from '@fieldstone/domain';
import { AttachMenu } from '../attachments/AttachMenu.js';
import { useFilePicker } from '../attachments/useFilePicker.js';
import { IconButton, useToast } from '../ui/index.js';

/** The attach and camera buttons of a composer that holds `fileCount` files. */
export function ComposerFileButtons({ fileCount, hasCameraButton, onFiles }) {
  const showToast = useToast();
  const maximumCount = limits.attachmentsPerMessage - fileCount;
  const { takePhoto } = useFilePicker({ maximumCount });

  function pickIfAllowed(pickFiles) {
    if (maximumCount > 0) pickFiles();
    else showToast(`A message holds up to ${limits.attachmentsPerMessage} photos or files`);
  }

  return (
    <>
      <AttachMenu
        maximumCount={maximumCount}
        onFiles={onFiles}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="paperclip"
            accessibilityLabel="Attach"
            onPress={() => pickIfAllowed(openMenu)}
          />
        )}
      />
      {hasCameraButton && (
        <IconButton
          icon="camera-outline"
          accessibilityLabel="Take a photo"
          onPress={() => pickIfAllowed(async () => onFiles(await takePhoto()))}
        />
      )}
    </>
  );
}
