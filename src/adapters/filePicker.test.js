import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { filePicker } from './filePicker.js';

afterEach(resetNativeDevice);

describe.each(['pickPhotos', 'pickDocuments'])('%s', (methodName) => {
  const pickFiles = () => filePicker[methodName]({ maximumCount: 10 });

  test('returns each chosen file', async () => {
    nativeDevice.pickedFiles = [{ name: 'Roof.jpg', mime: 'image/jpeg', bytes: 'photo' }];

    expect(await pickFiles()).toEqual([
      { uri: expect.stringMatching(/^file:/), name: 'Roof.jpg', mime: 'image/jpeg' },
    ]);
  });

  test('returns no file when the user cancels', async () => {
    expect(await pickFiles()).toEqual([]);
  });
});

test('names a photo that the library gives no name', async () => {
  nativeDevice.pickedFiles = [{ name: null, bytes: 'photo' }];

  expect(await filePicker.pickPhotos({ maximumCount: 1 })).toMatchObject([{ name: 'Photo' }]);
});
