import { useRef } from 'react';

import { useAdapters } from '../../adapters/AdapterContext.js';
import { fetchFile } from '../../data/attachments/attachmentCommands.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useSession } from '../../data/runtime/RuntimeContext.js';
import { useToast } from '../ui/index.js';
import { useUnavailableToast } from './useUnavailableToast.js';

const messagesByState = {
  awaited: 'The sender hasn’t uploaded this file yet.',
  missing: 'This file is no longer available.',
};

function getDownloadErrorMessage(error) {
  if (error.isOffline) return 'This file isn’t on this device yet. Connect to download it.';
  return error.status === 404 ? messagesByState.missing : getErrorMessage(error);
}

/** Returns actions that take an attachment, download it if necessary, and show their own errors. */
export function useFileActions() {
  const session = useSession();
  const { fileExport } = useAdapters();
  const showToast = useToast();
  const showUnavailable = useUnavailableToast();
  const fetchingIds = useRef(new Set());

  async function exportFile(attachment, action, failureMessage) {
    const { id, name, mime, state } = attachment;
    if (messagesByState[state]) return showToast(messagesByState[state]);
    // A second press during the download would hand the file over twice.
    if (fetchingIds.current.has(id)) return undefined;

    let path;
    try {
      fetchingIds.current.add(id);
      path = await fetchFile(session, { attachment });
    } catch (error) {
      if (error.isCancelled) return undefined;
      return showToast(getDownloadErrorMessage(error), { tone: 'error' });
    } finally {
      fetchingIds.current.delete(id);
    }
    return action({ path, name, mime }).catch(() => showToast(failureMessage, { tone: 'error' }));
  }

  async function saveToLibrary(file) {
    if (await fileExport.savePhoto(file)) showToast('Saved to your photos');
    else showUnavailable('allow Fieldstone to add photos.');
  }

  // Without an app for the type, the share sheet can still save or send the file.
  const openOrShare = (file) => fileExport.open(file).catch(() => fileExport.share(file));

  return {
    openFile: (attachment) => exportFile(attachment, openOrShare, 'No app can open this file.'),
    shareFile: (attachment) => exportFile(attachment, fileExport.share, 'Couldn’t share the file.'),
    savePhoto: (attachment) => exportFile(attachment, saveToLibrary, 'Couldn’t save the photo.'),
  };
}
