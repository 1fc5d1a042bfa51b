// Files live in the origin private file system, so they survive a reload.

async function getDirectory(segments, options) {
  let directory = await navigator.storage.getDirectory();
  for (const name of segments) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

async function getFileHandle(path, options) {
  const segments = path.split('/');
  const directory = await getDirectory(segments.slice(0, -1), options);
  return directory.getFileHandle(segments.at(-1), options);
}

function replaceNotFound(fallback) {
  return (error) => {
    if (error.name !== 'NotFoundError') throw error;
    return fallback;
  };
}

export async function readBlob(path) {
  return (await getFileHandle(path)).getFile();
}

export async function writeBlob(path, blob) {
  const writable = await (await getFileHandle(path, { create: true })).createWritable();
  await writable.write(blob);
  await writable.close();
}

async function listNames(path) {
  return Array.fromAsync((await getDirectory(path.split('/'))).keys());
}

async function removeDirectory(path) {
  const segments = path.split('/');
  const parent = await getDirectory(segments.slice(0, -1));
  await parent.removeEntry(segments.at(-1), { recursive: true });
}

export const fileSystem = {
  async importFile(uri, path) {
    await writeBlob(path, await (await fetch(uri)).blob());
    URL.revokeObjectURL(uri);
  },
  getSize: (path) => readBlob(path).then((file) => file.size, replaceNotFound(null)),
  readHeader: async (path, length) =>
    new Uint8Array(await (await readBlob(path)).slice(0, length).arrayBuffer()),
  listDirectory: (path) => listNames(path).catch(replaceNotFound([])),
  deleteDirectory: (path) => removeDirectory(path).catch(replaceNotFound()),
};
