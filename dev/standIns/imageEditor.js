import { readBlob } from './browserFiles.js';

export const imageEditor = {
  async convert(path, { format, maximumSide }) {
    const bitmap = await createImageBitmap(await readBlob(path));
    const scale = Math.min(1, maximumSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    // Chromium runs `toBlob` in idle time, which takes seconds while a spinner animates.
    return { uri: canvas.toDataURL(`image/${format}`, 0.82), width, height };
  },
};
