import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { getFileTopic } from '../../database/uploads.js';
import { useSession } from '../runtime/RuntimeContext.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { fetchFile } from './attachmentCommands.js';
import { listUploads, listWorkspaceAttachments } from './attachmentQueries.js';
import { loadAttachments } from './loadAttachments.js';

// A list row that scrolls back into view then draws its thumbnails in its first frame.
const retentionTime = 60_000;
const subscribeToNothing = () => () => {};

/** `data` is one `AttachmentView` for each of `ids`, and undefined while there are none. */
export function useAttachments(ids) {
  const session = useSession();
  return useLiveQuery({
    key: ['attachments', ids],
    topics: ['attachments', ...ids.map(getFileTopic)],
    queryFn: () => loadAttachments(session.database, ids),
    enabled: ids.length > 0,
    gcTime: retentionTime,
  });
}

/** Returns an `AttachmentView`, or undefined while it loads. */
export function useAttachment(id) {
  return useAttachments([id]).data?.[0];
}

/** `data` is the `AttachmentView` of each unsent file, of one workspace or of all. */
export function useUploads(workspaceId) {
  return useLiveQuery({
    key: ['uploads', workspaceId],
    topics: ['uploads'],
    workspaceId,
    read: (reader) => listUploads(reader, workspaceId),
  });
}

/** Takes the parameters of `listWorkspaceAttachments`. */
export function useWorkspaceAttachments({ workspaceId, kind, search, limit }) {
  return useLiveQuery({
    key: ['workspaceAttachments', workspaceId, kind, search, limit],
    topics: ['attachments', 'attachmentUses', 'uploads', 'structure'],
    workspaceId,
    read: (reader) => listWorkspaceAttachments(reader, { workspaceId, kind, search, limit }),
    placeholderData: keepPreviousData,
  });
}

/** Returns 0 to 1 while the attachment uploads or downloads, and otherwise null. */
export function useTransferProgress(attachmentId) {
  const transfers = useSession()?.files.transfers;
  return useSyncExternalStore(
    transfers?.subscribe ?? subscribeToNothing,
    () => transfers?.getProgress(attachmentId) ?? null,
  );
}

/**
 * Downloads a variant while `isEnabled`, and again when the connection returns after a failure.
 * The path arrives in the attachment's `paths`. Returns the query, for its `error`.
 */
export function useDownload(attachment, variant, { isEnabled }) {
  const session = useSession();
  const isOnline = useSelector((state) => state.sync.connection === 'online');
  const enabled = isEnabled && session !== null && attachment?.state === 'available';
  return useQuery({
    queryKey: [session?.storageId, 'download', attachment?.id, variant, isOnline, enabled],
    queryFn: () => fetchFile(session, { attachment, variant }),
    enabled,
  });
}
