import { Linking } from 'react-native';

import { systemSettings } from './systemSettings.js';

test('opens the app’s page in the system settings', async () => {
  await systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
