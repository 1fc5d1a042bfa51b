import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createFetchTransfer } from '../standIns/createFetchTransfer.js';
import { convertImageFile } from './convertImageFile.js';

/** Returns the file adapters of a headless device whose document directory is `directory`. */
export function createNodeFiles(directory) {
  const resolvePath = (path) => join(directory, path);

  function prepareDestination(path) {
    mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    fileSystem: {
      importFile: async (uri, path) => renameSync(fileURLToPath(uri), prepareDestination(path)),
      getSize: async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
      readHeader: async (path, length) => readFileSync(resolvePath(path)).subarray(0, length),
      listDirectory: async (path) =>
        existsSync(resolvePath(path)) ? readdirSync(resolvePath(path)) : [],
      deleteDirectory: async (path) => rmSync(resolvePath(path), { recursive: true, force: true }),
    },

    fileTransfer: createFetchTransfer({
      readBlob: async (path) => new Blob([readFileSync(resolvePath(path))]),
      async writeBlob(path, blob) {
        const bytes = Buffer.from(await blob.arrayBuffer());
        writeFileSync(prepareDestination(path), bytes);
      },
    }),

    imageEditor: { convert: (path, options) => convertImageFile(resolvePath(path), options) },
  };
}
