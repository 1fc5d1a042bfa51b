import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns an asynchronous string storage that keeps one file per key in `directory`. */
export function createFileStorage(directory) {
  mkdirSync(directory, { recursive: true });
  const getFilePath = (key) => path.join(directory, `${encodeURIComponent(key)}.txt`);

  return {
    async getItem(key) {
      const filePath = getFilePath(key);
      return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
    },
    async setItem(key, value) {
      writeFileSync(getFilePath(key), value);
    },
    async removeItem(key) {
      rmSync(getFilePath(key), { force: true });
    },
  };
}
