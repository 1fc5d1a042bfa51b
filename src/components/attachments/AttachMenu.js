import { useLayoutEffect, useRef } from 'react';

import { ActionMenu, IconButton } from '../ui/index.js';
import { useFilePicker } from './useFilePicker.js';

/**
 * A button that offers the camera, the photo library and documents.
 *
 * @param {(files: object[]) => void} props.onFiles Receives one or more prepared files.
 * @param {(openMenu: () => void, state: { isPreparing: boolean }) => React.ReactNode} [props.renderAnchor]
 */
export function AttachMenu({ onFiles, maximumCount, title = 'Attach', renderAnchor, style }) {
  const { takePhoto, pickPhotos, pickDocuments, isPreparing } = useFilePicker({ maximumCount });
  // Picking takes a while, and the form may have changed by the time it ends.
  const onFilesRef = useRef(onFiles);
  useLayoutEffect(() => {
    onFilesRef.current = onFiles;
  });

  const createAction = (label, icon, pickFiles) => ({
    label,
    icon,
    async onPress() {
      const files = await pickFiles();
      if (files.length > 0) onFilesRef.current(files);
    },
  });

  const renderButton = (openMenu) => (
    <IconButton
      icon="paperclip"
      accessibilityLabel={title}
      loading={isPreparing}
      onPress={openMenu}
    />
  );

  return (
    <ActionMenu
      title={title}
      actions={[
        createAction('Take a photo', 'camera-outline', takePhoto),
        createAction('Choose photos', 'image-multiple-outline', pickPhotos),
        createAction('Choose files', 'file-document-outline', pickDocuments),
      ]}
      renderAnchor={(openMenu) => (renderAnchor ?? renderButton)(openMenu, { isPreparing })}
      style={style}
    />
  );
}
