import sharp from 'sharp';

/** Returns a sharp image whose left half is red and whose right half is blue. */
export function createImage({ width = 120, height = 80 } = {}) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#00f"/><rect width="50%" height="100%" fill="#f00"/>
    </svg>`),
  );
}

export function createJpeg(dimensions) {
  return createImage(dimensions).jpeg().toBuffer();
}

/** Returns 'red', 'green' or 'blue': the strongest channel of one pixel. */
export async function getPixelColor(image, { left, top }) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
}
