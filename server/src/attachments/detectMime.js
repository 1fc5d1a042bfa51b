import { open } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';

const TEXT_SAMPLE_BYTES = 4096;

/** Formats that share a signature. The extension chooses only among those that the content fits. */
const mimesByExtension = {
  'text/plain': { '.csv': 'text/csv', '.json': 'application/json' },
  'application/x-cfb': {
    '.doc': 'application/msword',
    '.xls': 'application/vnd.ms-excel',
    '.ppt': 'application/vnd.ms-powerpoint',
  },
};

async function isTextFile(filePath) {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(TEXT_SAMPLE_BYTES));
    return !buffer.subarray(0, bytesRead).includes(0);
  } finally {
    await handle.close();
  }
}

async function detectContentMime(filePath) {
  // file-type rejects some truncated containers. They are still valid files.
  const mime = (await fileTypeFromFile(filePath).catch(() => undefined))?.mime;
  if (mime && mime !== 'application/xml') return mime;
  return (await isTextFile(filePath)) ? 'text/plain' : 'application/octet-stream';
}

/** Returns the media type of the content. HTML, SVG and XML are text/plain, so none is a page. */
export async function detectMime({ filePath, name }) {
  const mime = await detectContentMime(filePath);
  return mimesByExtension[mime]?.[path.extname(name).toLowerCase()] ?? mime;
}
