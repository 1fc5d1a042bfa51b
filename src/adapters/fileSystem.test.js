import { writeTemporaryFile } from '../../e2e/native/support/createMediaModules.js';
import { resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { fileSystem } from './fileSystem.js';

const path = 'attachments/user/file/Dachplan Süd (2).pdf';

beforeEach(() => fileSystem.importFile(writeTemporaryFile('%PDF-1.4'), path));
afterEach(resetNativeDevice);

test('reports the size of an imported file', async () => {
  expect(await fileSystem.getSize(path)).toBe(8);
});

test('reports no size for a missing file', async () => {
  expect(await fileSystem.getSize('attachments/missing.pdf')).toBeNull();
});

test('reads the first bytes of a file', async () => {
  expect(String.fromCharCode(...(await fileSystem.readHeader(path, 4)))).toBe('%PDF');
});

test('lists the names in a directory', async () => {
  expect(await fileSystem.listDirectory('attachments/user')).toEqual(['file']);
});

test('deletes a directory with its contents, also twice', async () => {
  await fileSystem.deleteDirectory('attachments/user');
  await fileSystem.deleteDirectory('attachments/user');

  expect(await fileSystem.listDirectory('attachments/user')).toEqual([]);
});
