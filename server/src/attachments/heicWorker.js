import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { limits } from '@fieldstone/domain';
import heicDecode from 'heic-decode';

const [image] = await heicDecode.all({ buffer: await readFile(workerData.filePath) });
if (image.width * image.height > limits.imagePixels) {
  throw new RangeError(`${image.width}×${image.height} exceeds ${limits.imagePixels} pixels`);
}
const { width, height, data } = await image.decode();
parentPort.postMessage({ width, height, data }, [data.buffer]);
