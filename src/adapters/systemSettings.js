import { Linking } from 'react-native';

export const systemSettings = {
  /** Opens the system's page for this app, where the user grants permissions. */
  open: () => Linking.openSettings(),
};
