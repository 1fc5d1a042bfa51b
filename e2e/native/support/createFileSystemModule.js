import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { httpClient } from '../../support/httpClient.js';
import { getDeviceDirectory, nativeDevice } from './nativeDevice.js';

const boundary = 'device-form-boundary';

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }
  get filePath() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.filePath);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemPath {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.filePath, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.filePath, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.filePath, entry.name)).href,
    }));
  }
}

class FileSystemFile extends FileSystemPath {
  get size() {
    return this.exists ? fs.statSync(this.filePath).size : 0;
  }
  async move(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.filePath, destination.filePath);
  }
  open() {
    return {
      readBytes: (length) => fs.readFileSync(this.filePath).subarray(0, length),
      close() {},
    };
  }
}

function encodeForm(file, { parameters, fieldName, mimeType }) {
  const formatPart = (disposition) =>
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const parts = [
    ...Object.entries(parameters).map(
      ([name, text]) => `${formatPart(`name="${name}"`)}${text}\r\n`,
    ),
    formatPart(`name="${fieldName}"; filename="${file.name}"\r\nContent-Type: ${mimeType}`),
    fs.readFileSync(file.filePath),
    `\r\n--${boundary}--\r\n`,
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

class FileSystemUploadTask {
  controller = new AbortController();

  addListener() {
    return { remove() {} };
  }
  cancel() {
    this.controller.abort();
  }
  release() {}
  async start(url, file, options) {
    const { status, data } = await httpClient.post(url, encodeForm(file, options), {
      headers: { ...options.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      responseType: 'text',
      signal: this.controller.signal,
      validateStatus: null,
    });
    return { status, body: data, headers: {} };
  }
}

/** Returns expo-file-system's native module on a temporary directory, with real HTTP requests. */
export function createFileSystemModule() {
  const downloadControllers = new Map();
  return {
    FileSystemDirectory,
    FileSystemFile,
    FileSystemUploadTask,

    get documentDirectory() {
      return `${pathToFileURL(getDeviceDirectory(nativeDevice.documentDirectoryName)).href}/`;
    },

    async downloadFileAsync(url, destination, { headers }, downloadId) {
      const controller = new AbortController();
      downloadControllers.set(downloadId, controller);
      const { status, data } = await httpClient.get(url, {
        headers,
        responseType: 'arraybuffer',
        signal: controller.signal,
        validateStatus: null,
      });
      if (status >= 300)
        throw new Error(`Unable to download a file: response has status ${status}`);
      fs.writeFileSync(destination.filePath, Buffer.from(data));
      return destination.uri;
    },

    cancelDownloadAsync: (downloadId) => downloadControllers.get(downloadId).abort(),
  };
}
