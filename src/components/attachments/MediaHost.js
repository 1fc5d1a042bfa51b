import { useEffect } from 'react';

import { useSession } from '../../data/runtime/RuntimeContext.js';
import { CameraScreen } from './CameraScreen.js';
import { useMediaRequest } from './MediaContext.js';
import { MediaViewer } from './MediaViewer.js';

const componentsByKind = { camera: CameraScreen, viewer: MediaViewer };

export function MediaHost() {
  const request = useMediaRequest();
  const session = useSession();

  useEffect(() => {
    if (!session) request?.onClose([]);
  }, [session, request]);

  if (!request || !session) return null;
  const { kind, ...props } = request;
  const Component = componentsByKind[kind];
  return <Component {...props} />;
}
