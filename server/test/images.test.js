import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createImage, createJpeg, getPixelColor } from './support/images.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

// createImage() at its default size, encoded by libheif's heif-enc.
const heic = await readFile(new URL('./support/redBlue.heic', import.meta.url));

const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

let owner, workspaceId;
beforeAll(async () => {
  ({ owner, workspaceId } = await createWorkspaceFixture(server));
});

const uploadPhoto = (content) => owner.uploadFile(workspaceId, { name: 'photo.jpg', content });

async function downloadRendition({ id }, suffix) {
  return (await owner.download(id, suffix).expect(200).expect('Content-Type', 'image/jpeg')).body;
}

test.each([
  ['/thumbnail', 512],
  ['/preview', 2048],
])('%s is %i pixels on its longest side', async (suffix, width) => {
  const photo = await uploadPhoto(await createJpeg({ width: 3000, height: 1500 }));

  const metadata = await sharp(await downloadRendition(photo, suffix)).metadata();

  expect(metadata).toMatchObject({ width, height: width / 2 });
});

test('a JPEG with EXIF orientation 6 is upright', async () => {
  const photo = await uploadPhoto(
    await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  const thumbnail = await downloadRendition(photo, '/thumbnail');

  expect(photo).toMatchObject({ width: 80, height: 120 });
  expect(await getPixelColor(thumbnail, { left: 70, top: 10 })).toBe('red');
  expect(await getPixelColor(thumbnail, { left: 10, top: 110 })).toBe('blue');
});

test.each(['/thumbnail', '/preview'])('%s has no location or other metadata', async (suffix) => {
  const photo = await uploadPhoto(await createImage().withExif(exif).jpeg().toBuffer());

  const metadata = await sharp(await downloadRendition(photo, suffix)).metadata();

  expect(metadata.exif).toBeUndefined();
});

test.each(['', '/thumbnail'])(
  'HEIC bytes named .jpg download as a JPEG from "%s"',
  async (suffix) => {
    const photo = await uploadPhoto(heic);

    const rendition = await downloadRendition(photo, suffix);

    expect(photo).toMatchObject({ mime: 'image/jpeg', width: 120, height: 80 });
    expect(await getPixelColor(rendition, { left: 10, top: 40 })).toBe('red');
  },
);

test('an AVIF original is stored as a JPEG without its location', async () => {
  const content = await createImage().withExif(exif).avif().toBuffer();
  expect((await sharp(content).metadata()).exif).toBeDefined();

  const photo = await owner.uploadFile(workspaceId, { name: 'Roof.avif', content });

  expect(photo.name).toBe('Roof.jpg');
  expect((await sharp(await downloadRendition(photo, '')).metadata()).exif).toBeUndefined();
});

test('a corrupt HEIC is refused, because its metadata cannot be removed', async () => {
  await expect(uploadPhoto(heic.subarray(0, 100))).rejects.toThrow('415');
});

test('a corrupt JPEG is a file without a thumbnail', async () => {
  const photo = await uploadPhoto((await createJpeg()).subarray(0, 100));

  expect(photo).toMatchObject({ isUploaded: true, hasThumbnail: false });
  await owner.download(photo.id).expect(200);
  await owner.download(photo.id, '/thumbnail').expect(404);
});

test('an image over 100 megapixels is a file without a thumbnail', async () => {
  const create = { width: 10_001, height: 10_000, channels: 3, background: '#fff' };

  const photo = await uploadPhoto(
    await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer(),
  );

  expect(photo).toMatchObject({ mime: 'image/jpeg', isUploaded: true, hasThumbnail: false });
});
