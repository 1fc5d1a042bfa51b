import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { getDeviceDirectory, nativeDevice } from './nativeDevice.js';

/** Writes a file to the cache directory, as pickers and the camera do, and returns its URI. */
export function writeTemporaryFile(bytes) {
  const filePath = join(getDeviceDirectory('cache'), randomUUID());
  writeFileSync(filePath, bytes);
  return pathToFileURL(filePath).href;
}

function createPickerResult(toAsset) {
  const assets = nativeDevice.pickedFiles.splice(0).map((file) => ({
    ...toAsset(file),
    uri: writeTemporaryFile(file.bytes),
    mimeType: file.mime,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

function createManipulatorContext(uri) {
  const sharp = require('sharp');
  const pipeline = sharp(fileURLToPath(uri)).autoOrient();
  return {
    resize: (size) => void pipeline.resize(size),
    release() {},
    async renderAsync() {
      const rendered = pipeline.clone();
      const { width, height } = (await rendered.toBuffer({ resolveWithObject: true })).info;
      async function saveAsync({ format }) {
        return {
          uri: writeTemporaryFile(await rendered.toFormat(format).toBuffer()),
          width,
          height,
        };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
}

function requestPermission(name, options) {
  nativeDevice.permissionRequests.push({ name, ...options });
  return { granted: !nativeDevice.deniedPermissions.includes(name) };
}

/** Returns the native modules that pick, edit, show and export photos and files. */
export function createMediaModules() {
  const recordExport = (target, uri, options) =>
    void nativeDevice.exportedFiles.push({ target, uri, ...options });

  return {
    ExpoCamera: { requestCameraPermissionsAsync: async () => requestPermission('camera') },
    ExpoDocumentPicker: {
      getDocumentAsync: async () => createPickerResult(({ name }) => ({ name })),
    },
    ExpoImage: {},
    ExpoImageManipulator: { manipulate: createManipulatorContext },
    ExpoMediaLibraryNext: {
      Album: class {},
      Query: class {},
      Asset: class {
        static create = async (uri) => recordExport('library', uri);
      },
      requestPermissionsAsync: async (isWriteOnly) => requestPermission('library', { isWriteOnly }),
    },
    ExponentImagePicker: {
      launchImageLibraryAsync: async () => createPickerResult(({ name }) => ({ fileName: name })),
    },
    ExpoSharing: { shareAsync: async (uri, options) => recordExport('share', uri, options) },
  };
}
