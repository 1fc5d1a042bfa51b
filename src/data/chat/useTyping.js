import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useRuntime } from '../runtime/RuntimeContext.js';
import { trackTyping } from './trackTyping.js';

/** Returns who else types in a chat or in a row's comments. Call `reportTyping` on each keystroke. */
export function useTyping({ workspaceId, rowId = null }) {
  const runtime = useRuntime();
  // Signing in again keeps the session and replaces its socket.
  const socket = useSyncExternalStore(runtime.subscribe, () => runtime.getSession()?.socket);
  const [typingUserIds, setTypingUserIds] = useState([]);
  const trackerRef = useRef(null);

  useEffect(() => {
    if (!socket) return undefined;
    const tracker = trackTyping(socket, { workspaceId, rowId }, setTypingUserIds);
    trackerRef.current = tracker;
    return () => {
      trackerRef.current = null;
      tracker.stop();
    };
  }, [socket, workspaceId, rowId]);

  const reportTyping = useCallback(() => trackerRef.current?.reportTyping(), []);
  return { typingUserIds, reportTyping };
}
