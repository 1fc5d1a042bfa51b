import { EmptyState } from '../ui/index.js';

/** Stands for content that the workspace's first download cannot deliver at the moment. */
export function DownloadPausedState() {
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="warning"
      title="Not on this device yet"
      message="The download continues as soon as the server can be reached."
    />
  );
}
