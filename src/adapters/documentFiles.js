import { File, Paths } from 'expo-file-system';

/** Resolves `path` on each call, because iOS moves the document directory when the app updates. */
export function getDocumentFile(path) {
  return new File(Paths.document, path);
}

/** Like `getDocumentFile`, and creates the file's directory. */
export function prepareDestination(path) {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
