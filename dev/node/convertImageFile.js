import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

/** Does what the `imageEditor` adapter does on a device. Like some devices, it cannot read HEIC. */
export async function convertImageFile(filePath, { format, maximumSide }) {
  const outputPath = join(tmpdir(), `fieldstone-image-${randomUUID()}`);
  const { width, height } = await sharp(filePath)
    .autoOrient()
    .resize(maximumSide, maximumSide, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toFile(outputPath);
  return { uri: pathToFileURL(outputPath).href, width, height };
}
