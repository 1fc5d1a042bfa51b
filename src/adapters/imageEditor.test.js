import { writeTemporaryFile } from '../../e2e/native/support/createMediaModules.js';
import { resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { createPhoto } from '../../e2e/support/createPhoto.js';
import { fileSystem } from './fileSystem.js';
import { imageEditor } from './imageEditor.js';

afterEach(resetNativeDevice);

test.each([
  ['a wide photo is limited in width', { width: 400, height: 200 }, { width: 100, height: 50 }],
  [
    'a rotated one in height',
    { width: 400, height: 200, orientation: 6 },
    { width: 50, height: 100 },
  ],
  ['a small one is not enlarged', { width: 80, height: 40 }, { width: 80, height: 40 }],
])('%s', async (_description, photo, expectedSize) => {
  await fileSystem.importFile(writeTemporaryFile(await createPhoto(photo)), 'photos/a.jpg');

  const image = await imageEditor.convert('photos/a.jpg', { format: 'jpeg', maximumSide: 100 });

  expect(image).toMatchObject(expectedSize);
});
