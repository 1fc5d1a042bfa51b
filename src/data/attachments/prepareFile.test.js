import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { limits } from '@fieldstone/domain';
import sharp from 'sharp';

import { createPhoto, readImageMetadata } from '../../../e2e/support/createPhoto.js';
import { getUserDirectory } from '../../sync/files/filePaths.js';
import { createLocalSession } from '../testing/createLocalSession.js';
import { prepareFile } from './prepareFile.js';

const megabyte = 1024 * 1024;
let session;

beforeEach(async () => {
  session = await createLocalSession();
});
afterEach(() => session.close());

function pickFile({ name = 'Plan.pdf', mime, bytes = '%PDF-1.4', kind = 'document' }) {
  const filePath = path.join(tmpdir(), `fieldstone-picked-${session.createId()}`);
  writeFileSync(filePath, bytes);
  return prepareFile(session, { source: { uri: pathToFileURL(filePath).href, name, mime }, kind });
}

async function readStoredImage(file) {
  return readImageMetadata(await session.adapters.fileSystem.readHeader(file.path, file.bytes));
}

test('a photo is downscaled and upright', async () => {
  const bytes = await createPhoto({ width: 4000, height: 3000, orientation: 6 });

  const file = await pickFile({ name: 'Roof.jpeg', bytes, kind: 'photo' });

  expect(file).toMatchObject({ name: 'Roof.jpg', mime: 'image/jpeg', width: 1920, height: 2560 });
});

test.each(['photo', 'document'])('a photo picked as a %s loses its location', async (kind) => {
  const bytes = await createPhoto();
  expect((await readImageMetadata(bytes)).exif).toBeDefined();

  const file = await pickFile({ name: 'Roof.jpg', bytes, kind });

  expect((await readStoredImage(file)).exif).toBeUndefined();
});

test('a library photo of another format is converted to JPEG', async () => {
  const bytes = await sharp(await createPhoto())
    .tiff()
    .toBuffer();

  const file = await pickFile({ name: 'Roof.tif', bytes, kind: 'photo' });

  expect(file).toMatchObject({ name: 'Roof.jpg', mime: 'image/jpeg' });
});

test('a file that only claims to be an image is not one', async () => {
  const file = await pickFile({ name: 'Logo.jpg', mime: 'image/jpeg', bytes: '<svg></svg>' });

  expect(file.mime).toBe('application/octet-stream');
});

test('a file of exactly the limit is accepted', async () => {
  const file = await pickFile({ bytes: Buffer.alloc(limits.attachmentBytes) });

  expect(file.bytes).toBe(limits.attachmentBytes);
});

test.each([
  ['This file is 31 MB. The limit is 25 MB.', () => Buffer.alloc(31 * megabyte)],
  ['This file is 25.1 MB. The limit is 25 MB.', () => Buffer.alloc(25 * megabyte + 1)],
  ['This file is empty.', () => ''],
  ['This photo is damaged or too large to open.', () => Buffer.from([0xff, 0xd8, 0xff, 0])],
])('a refusal leaves no file behind: %s', async (message, createBytes) => {
  await expect(pickFile({ bytes: createBytes() })).rejects.toThrow(message);

  const { adapters, storageId } = session;
  expect(await adapters.fileSystem.listDirectory(getUserDirectory(storageId))).toEqual([]);
});

test.each(['../../escape.pdf', '..', 'a/b\\c#d%20.pdf', `${'🏠'.repeat(300)}.pdf`])(
  'a name cannot lead out of the file’s directory (case %#)',
  async (name) => {
    const file = await pickFile({ name });

    const directory = `${getUserDirectory(session.storageId)}/${file.id}-original`;
    expect(path.dirname(path.normalize(file.path))).toBe(directory);
  },
);
