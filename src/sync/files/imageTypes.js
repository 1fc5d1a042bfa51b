export const headerLength = 12;

// `convertedFormat` is what a picked image is encoded as. A GIF stays as it is, to keep its frames.
const imageTypes = [
  { mime: 'image/jpeg', signature: /^\xff\xd8\xff/, convertedFormat: 'jpeg', isPortable: true },
  { mime: 'image/png', signature: /^\x89PNG/, convertedFormat: 'png', isPortable: true },
  { mime: 'image/webp', signature: /^RIFF.{4}WEBP/s, convertedFormat: 'png', isPortable: true },
  { mime: 'image/gif', signature: /^GIF8[79]a/, isPortable: true },
  {
    mime: 'image/heic',
    signature: /^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s,
    convertedFormat: 'jpeg',
    isConvertedByServer: true,
  },
  { mime: 'image/heif', signature: /^.{4}ftyphei[fms]/s, convertedFormat: 'jpeg' },
  {
    mime: 'image/avif',
    signature: /^.{4}ftypavi[fs]/s,
    convertedFormat: 'jpeg',
    isConvertedByServer: true,
  },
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
