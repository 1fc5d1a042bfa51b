import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { device } from './device.js';

test('reports the model, the platform and the configured version', () => {
  expect(device.getInfo()).toEqual({
    model: 'Test tablet',
    platform: Platform.OS,
    appVersion: appConfig.expo.version,
  });
});
