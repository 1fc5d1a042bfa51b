import { readBlob } from './browserFiles.js';

async function downloadFile({ path, name }) {
  const href = URL.createObjectURL(await readBlob(path));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A browser has no photo library, share sheet or viewer, so each downloads the file. */
export const fileExport = {
  savePhoto: (file) => downloadFile(file).then(() => true),
  share: downloadFile,
  open: downloadFile,
};
