import { viewDocument } from '@react-native-documents/viewer';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getDocumentFile } from './documentFiles.js';

// From Android 11 on, adding to the photo library needs no permission.
const scopedStorageApiLevel = 30;

async function requestSavePermission() {
  if (Platform.OS === 'android' && Platform.Version >= scopedStorageApiLevel) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

/** Hands a file, given as `{ path, name, mime }`, to the system. */
export const fileExport = {
  /** Adds a photo to the library. Resolves to false when the user denies the permission. */
  async savePhoto({ path }) {
    if (!(await requestSavePermission())) return false;
    await Asset.create(getDocumentFile(path).uri);
    return true;
  },

  share: ({ path, name, mime }) =>
    shareAsync(getDocumentFile(path).uri, { mimeType: mime, dialogTitle: name }),

  /** Shows the file in Quick Look or in an Android app. Rejects when no app opens its type. */
  async open({ path, name, mime }) {
    await viewDocument({ uri: getDocumentFile(path).uri, mimeType: mime, headerTitle: name });
  },
};
