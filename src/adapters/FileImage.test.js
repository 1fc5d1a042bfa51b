import { render, screen } from '@testing-library/react-native';

import { nativeDevice, resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { FileImage } from './FileImage.js';

afterEach(resetNativeDevice);

test('shows the file from the current document directory, without a copy on disk', () => {
  nativeDevice.documentDirectoryName = 'after-update';

  render(<FileImage path="attachments/Roof.jpg" testID="image" />);

  expect(screen.getByTestId('image').props).toMatchObject({
    source: [{ uri: expect.stringMatching(/\/after-update\/attachments\/Roof\.jpg$/) }],
    cachePolicy: 'memory',
  });
});
