import { Image } from 'expo-image';

import { getDocumentFile } from './documentFiles.js';

/** Shows the image at `path`. Other props go to expo-image. */
export function FileImage({ path, ...imageProps }) {
  // A disk cache would keep a copy that outlives the erased file.
  return <Image {...imageProps} source={{ uri: getDocumentFile(path).uri }} cachePolicy="memory" />;
}
