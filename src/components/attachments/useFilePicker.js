import { limits } from '@fieldstone/domain';
import { useState } from 'react';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { formatCount } from '../format/formatCount.js';
import { useToast } from '../ui/index.js';
import { useMedia } from './MediaContext.js';
import { usePrepareFiles } from './usePrepareFiles.js';
import { useUnavailableToast } from './useUnavailableToast.js';

/**
 * Returns `takePhoto`, `pickPhotos` and `pickDocuments`. Each resolves to at most `maximumCount`
 * `PreparedFile`s, to none when the user cancels, and shows its own refusals.
 */
export function useFilePicker({ maximumCount = limits.attachmentsPerMessage } = {}) {
  const { camera, filePicker } = useAdapters();
  const { openCamera } = useMedia();
  const showToast = useToast();
  const showUnavailable = useUnavailableToast();
  const prepareSources = usePrepareFiles();
  const [isPreparing, setIsPreparing] = useState(false);

  async function capturePhotos() {
    if (!(await camera.requestPermission())) {
      showUnavailable('allow Fieldstone to use the camera.');
      return [];
    }
    const files = await openCamera(maximumCount);
    if (files === null) showUnavailable('the camera didn’t start.');
    return files ?? [];
  }

  async function preparePickedFiles(sources, kind) {
    if (sources.length > maximumCount) {
      showToast(`There was room for only ${formatCount(maximumCount, 'more file')}.`);
    }
    setIsPreparing(true);
    const files = await prepareSources(sources.slice(0, maximumCount), kind);
    setIsPreparing(false);
    return files;
  }

  async function runPicker(pick) {
    // The photo picker takes a limit of zero as no limit.
    if (maximumCount < 1) {
      showToast('There is no room for more files. Remove one first.');
      return [];
    }
    return pick().catch(() => {
      showUnavailable('the files couldn’t be read.');
      return [];
    });
  }

  return {
    isPreparing,
    takePhoto: () => runPicker(capturePhotos),
    pickPhotos: () =>
      runPicker(async () =>
        preparePickedFiles(await filePicker.pickPhotos({ maximumCount }), 'photo'),
      ),
    pickDocuments: () =>
      runPicker(async () => preparePickedFiles(await filePicker.pickDocuments(), 'document')),
  };
}
