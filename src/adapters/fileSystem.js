import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { getDocumentFile, prepareDestination } from './documentFiles.js';

/** In this and the other file adapters, a `path` is relative to the document directory. */
export const fileSystem = {
  /** Moves the temporary file that a picker, the camera or the image editor has made to `path`. */
  async importFile(uri, path) {
    await new File(uri).move(prepareDestination(path));
  },

  /** Resolves to the size in bytes, or to null when there is no such file. */
  async getSize(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },

  /** Resolves to the first `length` bytes, or fewer of a shorter file. */
  async readHeader(path, length) {
    const file = getDocumentFile(path);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(length, file.size));
    } finally {
      handle.close();
    }
  },

  /** Resolves to the names of the entries; none when there is no such directory. */
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  /** Deletes the directory, if there is one, with its contents. */
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
