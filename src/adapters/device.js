import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

export const device = {
  /** Describes this installation to the server at sign-in. Every property is a string. */
  getInfo: () => ({
    model: Device.modelName ?? 'Unknown device',
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  }),
};
