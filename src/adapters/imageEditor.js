import { ImageManipulator } from 'expo-image-manipulator';

import { getDocumentFile } from './documentFiles.js';

const jpegQuality = 0.82;

export const imageEditor = {
  /**
   * Decodes an image upright and encodes only its pixels again, which drops all metadata.
   * Resolves to `{ uri, width, height }` of a temporary file.
   *
   * @param {{ format: 'jpeg' | 'png', maximumSide: number }} options
   */
  async convert(path, { format, maximumSide }) {
    const context = ImageManipulator.manipulate(getDocumentFile(path).uri);
    let image;
    try {
      image = await context.renderAsync();
      const { width, height } = image;
      if (Math.max(width, height) > maximumSide) {
        image.release();
        context.resize(width >= height ? { width: maximumSide } : { height: maximumSide });
        image = await context.renderAsync();
      }
      return await image.saveAsync({ format, compress: jpegQuality });
    } finally {
      // A decoded photo takes tens of megabytes that the JavaScript garbage collector does not see.
      image?.release();
      context.release();
    }
  },
};
