import sharp from 'sharp';

/** Resolves to the bytes of a JPEG that has a location, and optionally an EXIF `orientation`. */
export function createPhoto({ width = 640, height = 480, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#40806b' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Resolves to `{ format, width, height, exif, orientation }` of an image's bytes or path. */
export function readImageMetadata(image) {
  return sharp(image).metadata();
}
