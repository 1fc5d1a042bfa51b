export const headerLength = 12;

// `convertedFormat` is what a picked image is encoded as. A GIF stays as it is, to keep its frames.
const imageTypes = [
  { mime: 'image/jpeg', signature: /^\xff\xd8\xff/, convertedFormat: 'jpeg', isPortable: true },
  { mime: 'image/png', signature: /^\x89PNG/, convertedFormat: 'png', isPortable: true },
  { mime: 'image/webp', signature: /^RIFF.{4}WEBP/s, convertedFormat: 'png', isPortable: true },
  { mime: 'image/gif', signature: /^GIF8[79]a/, isPortable: true },
  { mime: 'image/heic', signature: /^.{4}ftyp(hei[cxms]|mif1)/s, convertedFormat: 'jpeg' },
  { mime: 'image/avif', signature: /^.{4}ftypavif/s, convertedFormat: 'jpeg' },
];

/** Returns the image type that a file's first bytes show, or undefined. */
export function detectImageType(header) {
  const text = String.fromCharCode(...header);
  return imageTypes.find(({ signature }) => signature.test(text));
}

/** Returns the image type of `mime`, or undefined. Every device can show one that `isPortable`. */
export function getImageType(mime) {
  return imageTypes.find((imageType) => imageType.mime === mime);
}
