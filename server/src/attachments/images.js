import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { limits } from '@fieldstone/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';

const DECODE_TIMEOUT_SECONDS = 60;

/** The longest side of each rendition, in pixels. */
export const renditionSizes = { thumbnail: 512, preview: 2048, original: 4096 };

const heicMimes = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'];
const sharpMimes = [
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
  'image/avif',
  'image/tiff',
];

/** Returns true for HEIC and AVIF, which some devices cannot decode and so send with metadata. */
export function isHeifMime(mime) {
  return heicMimes.includes(mime) || mime === 'image/avif';
}

// Decoding one image at a time bounds memory. HEIC is much slower, so it has its own queue.
const sharpQueue = pLimit(1);
const heicQueue = pLimit(1);

// Each file is decoded once, so the libvips cache would only hold memory and file descriptors.
sharp.cache(false);

/** The WebAssembly decoder is synchronous and never returns memory, so each file gets a thread. */
async function decodeHeic(filePath) {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { filePath },
    // libheif prints its errors, which would break the JSON log.
    stdout: true,
  });
  try {
    const signal = AbortSignal.timeout(DECODE_TIMEOUT_SECONDS * 1000);
    const [{ width, height, data }] = await once(worker, 'message', { signal });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

async function encodeJpeg({ filePath, mime, size }) {
  const image = heicMimes.includes(mime)
    ? await decodeHeic(filePath)
    : sharp(filePath, { limitInputPixels: limits.imagePixels, failOn: 'error' });
  const { width, height } = (await image.metadata()).autoOrient;
  const jpeg = await image
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer();
  return { jpeg, width, height };
}

/**
 * Writes an upright JPEG without metadata, of at most `size` pixels a side, to `outputPath`.
 * Returns the upright `{width, height}` of the source, or null when it is not a raster image, is
 * corrupt or exceeds the pixel limit. A failure to write rejects.
 */
export async function renderImage({ logger }, { filePath, mime, size, outputPath }) {
  if (!heicMimes.includes(mime) && !sharpMimes.includes(mime)) return null;
  const queue = heicMimes.includes(mime) ? heicQueue : sharpQueue;
  const rendition = await queue(encodeJpeg, { filePath, mime, size }).catch((error) =>
    logger.info({ err: error, mime }, 'Image was not decoded'),
  );
  if (!rendition) return null;
  await writeFile(outputPath, rendition.jpeg);
  return { width: rendition.width, height: rendition.height };
}
