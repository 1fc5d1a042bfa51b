import { Platform } from 'react-native';

import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { fileExport } from './fileExport.js';

const file = { path: 'attachments/Roof.jpg', name: 'Roof.jpg', mime: 'image/jpeg' };
const uri = expect.stringMatching(/^file:.*\/documents\/attachments\/Roof\.jpg$/);

const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setSystemVersion(29));
afterEach(resetNativeDevice);

test('saves a photo with the write-only permission', async () => {
  expect(await fileExport.savePhoto(file)).toBe(true);

  expect(nativeDevice.permissionRequests).toEqual([{ name: 'library', isWriteOnly: true }]);
  expect(nativeDevice.exportedFiles).toEqual([{ target: 'library', uri }]);
});

test('saves nothing when the permission is denied', async () => {
  nativeDevice.deniedPermissions = ['library'];

  expect(await fileExport.savePhoto(file)).toBe(false);
  expect(nativeDevice.exportedFiles).toEqual([]);
});

test('from API level 30 on, only iOS asks for the permission', async () => {
  setSystemVersion(30);

  await fileExport.savePhoto(file);

  expect(nativeDevice.permissionRequests).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  ['share', 'share'],
  ['open', 'viewer'],
])('%s hands over the file with its type', async (methodName, target) => {
  await fileExport[methodName](file);

  expect(nativeDevice.exportedFiles).toMatchObject([{ target, uri, mimeType: 'image/jpeg' }]);
});
