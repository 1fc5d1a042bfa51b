import { nativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { clipboard } from './clipboard.js';

test('reads the system clipboard', async () => {
  nativeDevice.clipboardText = '482913';

  expect(await clipboard.getText()).toBe('482913');
});

test('writes the system clipboard', async () => {
  await clipboard.setText('North depot');

  expect(nativeDevice.clipboardText).toBe('North depot');
});
