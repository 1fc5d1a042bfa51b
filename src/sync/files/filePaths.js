const maximumStemLength = 48;

/** Returns `{ stem, extension }`. The extension has no dot and may be empty. */
export function splitFileName(name) {
  const [, stem, extension] = name.match(/^(.+)\.([a-z0-9]{1,8})$/is) ?? [name, name, ''];
  return { stem, extension };
}

export function getUserDirectory(storageId) {
  return `attachments/${storageId}`;
}

export function getExportDirectory(storageId) {
  return `${getUserDirectory(storageId)}/export`;
}

/**
 * Each file has a directory of its own and keeps its name there, because the share sheet and the
 * system viewer show it. The name comes from another user, so it is reduced to one safe segment.
 */
export function getFilePath(storageId, { attachmentId, variant, name }) {
  const { stem, extension } = splitFileName(name);
  const safeStem = [...stem.replace(/^\.+|[\p{Cc}\p{Cf}/\\:*?"<>|%#[\]{}^`]/gu, '_')]
    .slice(0, maximumStemLength)
    .join('');
  const fileName = extension ? `${safeStem}.${extension}` : safeStem;
  return `${getUserDirectory(storageId)}/${attachmentId}-${variant}/${fileName}`;
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
