/**
 * Runs file transfers, and holds their progress for screens. A transfer has no overall timeout,
 * because 25 MB may take long; it is aborted after `stallTimeout` ms without progress.
 */
export function createTransfers({ stallTimeout }) {
  const activeTransfers = new Set();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const listTransfers = (attachmentId) =>
    [...activeTransfers].filter((transfer) => transfer.attachmentId === attachmentId);

  return {
    /**
     * `send({ signal, onProgress(bytes) })` makes the request. Only a transfer with `totalBytes`
     * reports progress.
     */
    async run({ attachmentId, totalBytes }, send) {
      const controller = new AbortController();
      const transfer = { attachmentId, controller, progress: null, isCancelled: false };
      let stallTimer;

      function onProgress(bytes) {
        if (!activeTransfers.has(transfer)) return;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => controller.abort(), stallTimeout);
        if (!totalBytes) return;
        transfer.progress = Math.min(Math.floor((bytes / totalBytes) * 100) / 100, 1);
        notifyListeners();
      }

      activeTransfers.add(transfer);
      onProgress(0);
      try {
        return await send({ signal: controller.signal, onProgress });
      } catch (error) {
        throw Object.assign(error, { isCancelled: transfer.isCancelled });
      } finally {
        clearTimeout(stallTimer);
        activeTransfers.delete(transfer);
        notifyListeners();
      }
    },

    /** Returns 0 to 1, or null while the attachment is not being transferred. */
    getProgress: (attachmentId) =>
      listTransfers(attachmentId).find(({ progress }) => progress !== null)?.progress ?? null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Aborts at the user's request: the transfer's error has `isCancelled`. */
    cancel(attachmentId) {
      for (const transfer of listTransfers(attachmentId)) {
        transfer.isCancelled = true;
        transfer.controller.abort();
      }
    },

    abortAll: () => activeTransfers.forEach(({ controller }) => controller.abort()),
  };
}
