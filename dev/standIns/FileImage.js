import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import { readBlob } from './browserFiles.js';

// Like the memory cache on a device, these last until the page closes.
const objectUrlsByPath = new Map();

export function FileImage({ path, ...imageProps }) {
  const [, setLoadedPath] = useState(null);

  useEffect(() => {
    if (objectUrlsByPath.has(path)) return;
    readBlob(path)
      .then(async (file) => {
        objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await file.arrayBuffer()])));
        setLoadedPath(path);
      })
      // A file that was just erased shows nothing, as on a device.
      .catch(() => {});
  }, [path]);

  const uri = objectUrlsByPath.get(path);
  return uri ? <Image {...imageProps} source={{ uri }} /> : null;
}
