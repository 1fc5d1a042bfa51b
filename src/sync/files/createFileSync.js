import { convertAxiosError } from '../../api/ApiError.js';
import { createFileApi } from '../../api/createFileApi.js';
import { createTaskQueue } from '../../database/createTaskQueue.js';
import { listMissingThumbnails } from '../../database/fileCache.js';
import { queueTopics } from '../../database/queues.js';
import { createTransfers } from './createTransfers.js';
import { downloadFile } from './downloadFile.js';
import { getExportDirectory } from './filePaths.js';
import { runFileLoop } from './fileSaga.js';
import { deleteObsoleteFiles, deleteOrphanedFiles } from './fileStorage.js';
import { uploadNextFile } from './uploadNextFile.js';

const offlinePhotoCount = 2_000;
const stallTimeoutFactor = 4;
const outboxTopics = Object.values(queueTopics).map(({ changed }) => changed);

/**
 * Uploads, downloads and erases a session's files, independently of push and pull. It makes
 * requests only between `start(token)` and `stop()`.
 */
export function createFileSync(session, { runSaga, timing }) {
  const { database, adapters, serverUrl } = session;
  const transfers = createTransfers({ stallTimeout: timing.requestTimeout * stallTimeoutFactor });
  const enqueueUploadRun = createTaskQueue();
  const downloadsByKey = new Map();
  const activeTasks = new Set();
  let fileApi = null;
  let stopLoops = null;

  function getFileApi() {
    if (!fileApi) throw convertAxiosError({});
    return fileApi;
  }

  // The API is looked up per request, so that a task that outlives `stop` sends nothing more.
  const connection = {
    transfers,
    fileApi: {
      upload: (...parameters) => getFileApi().upload(...parameters),
      download: (...parameters) => getFileApi().download(...parameters),
    },
  };

  async function trackTask(task) {
    activeTasks.add(task);
    try {
      return await task;
    } catch (error) {
      // The sync loop's next request meets the same refusal and ends the session.
      if (error.status === 401) session.requestSync({ refreshList: true });
      throw error;
    } finally {
      activeTasks.delete(task);
    }
  }

  // A download waits for this, because it may reuse the directory of an interrupted one.
  const orphanDeletion = trackTask(deleteOrphanedFiles(session)).catch((error) => {
    console.error('Deleting orphaned files failed', error);
  });

  function uploadAll() {
    return trackTask(
      enqueueUploadRun(async () => {
        let hasUploaded = true;
        while (fileApi && hasUploaded) hasUploaded = await uploadNextFile(session, connection);
      }),
    );
  }

  function download(attachment, variant) {
    const key = `${attachment.id}-${variant}`;
    if (!downloadsByKey.has(key)) {
      const task = trackTask(
        orphanDeletion.then(() => downloadFile(session, connection, { attachment, variant })),
      );
      downloadsByKey.set(
        key,
        task.finally(() => downloadsByKey.delete(key)),
      );
    }
    return downloadsByKey.get(key);
  }

  async function downloadExport({ name, ...request }) {
    const directory = getExportDirectory(session.storageId);
    const path = `${directory}/${name}`;
    await adapters.fileSystem.deleteDirectory(directory);
    await transfers.run({}, (transfer) =>
      getFileApi().downloadExport({ ...request, path }, transfer),
    );
    return path;
  }

  async function downloadThumbnails() {
    const attachments = await database.read((reader) =>
      listMissingThumbnails(reader, offlinePhotoCount),
    );
    for (const attachment of attachments) {
      if (!fileApi) return;
      await download(attachment, 'thumbnail').catch((error) => {
        if (error.status !== 404) throw error;
      });
    }
  }

  function subscribeToTopics(topics, wakeUp) {
    return database.subscribe((changes) => {
      if (changes.some(({ topic }) => topics.includes(topic))) wakeUp();
    });
  }

  function startLoop({ topics, ...options }) {
    const subscribe = (wakeUp) => {
      const unsubscribers = [subscribeToTopics(topics, wakeUp), adapters.network.subscribe(wakeUp)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
    return runSaga(runFileLoop, { ...options, subscribe, timing });
  }

  function start(token) {
    fileApi = createFileApi({ serverUrl, token, fileTransfer: adapters.fileTransfer });
    const minimumInterval = timing.firstRetryDelay;
    const loops = [
      startLoop({ task: uploadAll, topics: [...outboxTopics, 'uploads', 'attachments'] }),
      startLoop({
        task: () => trackTask(downloadThumbnails()),
        topics: ['attachments'],
        minimumInterval,
      }),
      startLoop({
        task: () => trackTask(deleteObsoleteFiles(session)),
        topics: ['attachments', 'structure', 'failures', 'uploads'],
        minimumInterval,
      }),
    ];
    const unsubscribe = adapters.network.subscribe((isConnected) => {
      if (!isConnected) transfers.abortAll();
    });
    stopLoops = () => {
      unsubscribe();
      loops.forEach((loop) => loop.cancel());
    };
  }

  return {
    transfers,
    start,

    /** Resolves when the queue is empty. Rejects with the error that stopped it. */
    uploadAll,

    /** Resolves to the path of a variant (see `CachedFile`), downloading it if necessary. */
    download,

    /**
     * Streams `{ url, parameters }` to a file called `name`, and resolves to its path. The file is
     * deleted by the next export, and as an orphan when a session starts or ends.
     */
    downloadExport: (request) => trackTask(downloadExport(request)),

    /** Resolves when no task is using the database any more. */
    async stop() {
      fileApi = null;
      stopLoops?.();
      stopLoops = null;
      transfers.abortAll();
      await Promise.allSettled([...activeTasks]);
    },
  };
}
