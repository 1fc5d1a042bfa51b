import { createContext, useContext, useMemo, useState } from 'react';

const ActionsContext = createContext(null);
const RequestContext = createContext(null);

/**
 * Holds the viewer or camera that `MediaHost` draws. They open from list rows, which may be
 * recycled meanwhile, so their state cannot live there.
 */
export function MediaProvider({ children }) {
  const [request, setRequest] = useState(null);
  const actions = useMemo(
    () => ({
      openViewer: (attachmentIds, attachmentId) =>
        setRequest({
          kind: 'viewer',
          attachmentIds,
          initialIndex: attachmentIds.indexOf(attachmentId),
          onClose: () => setRequest(null),
        }),

      /** Resolves to the photos taken, as prepared files, or to null if the camera did not start. */
      openCamera: (maximumCount) =>
        new Promise((resolve) => {
          function onClose(files) {
            setRequest(null);
            resolve(files);
          }
          setRequest({ kind: 'camera', maximumCount, onClose });
        }),
    }),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <RequestContext value={request}>{children}</RequestContext>
    </ActionsContext>
  );
}

/** Returns `{ openViewer(attachmentIds, attachmentId), openCamera(maximumCount) }`. */
export function useMedia() {
  return useContext(ActionsContext);
}

export function useMediaRequest() {
  return useContext(RequestContext);
}
