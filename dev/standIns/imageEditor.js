import { readBlob } from './browserFiles.js';

export const imageEditor = {
  async convert(path, { format, maximumSide }) {
    const bitmap = await createImageBitmap(await readBlob(path));
    const scale = Math.min(1, maximumSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.82 });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};
