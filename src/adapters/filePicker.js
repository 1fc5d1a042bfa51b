import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

/**
 * The system's pickers, which need no permission. Each resolves to `{ uri, name, mime }` of a
 * temporary copy of each chosen file, and to none when the user cancels.
 */
export const filePicker = {
  async pickPhotos({ maximumCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maximumCount > 1,
      selectionLimit: maximumCount,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? 'Photo',
      mime: mimeType,
    }));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType }));
  },
};
