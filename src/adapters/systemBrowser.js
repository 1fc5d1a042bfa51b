import { Linking } from 'react-native';

export const systemBrowser = {
  /** Leaves the app. Rejects when the device has no browser. A page returns by a deep link. */
  open: (url) => Linking.openURL(url),
};
