import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileNames, withStagingDirectory } from '../../src/attachments/storage.js';
import { authorizeUpload, completeUpload } from '../../src/attachments/upload.js';
import { getSeedId } from './definitions.js';
import { fileGenerators } from './files/index.js';

/** Returns the items that create the named files, and adds the files to `seeder.uploads`. */
export function createFileItems(seeder, { workspace, user, names }) {
  return names.map((name) => {
    const id = getSeedId(workspace.name, name);
    seeder.uploads.push({ user, fields: { id, workspaceId: getSeedId(workspace.name), name } });
    return { type: 'attachment.create', id, data: { name, mime: '', bytes: 0 } };
  });
}

/** Stores a file as an upload does. Its record must be committed. */
export function uploadSeedFile(context, { user, fields }) {
  return withStagingDirectory(context.config, async (stagingDirectory) => {
    const upload = await authorizeUpload(context, { session: { user }, fields });
    const content = await fileGenerators[fields.name]();
    await writeFile(path.join(stagingDirectory, fileNames.original), content);
    await completeUpload(context, { upload, stagingDirectory });
  });
}
