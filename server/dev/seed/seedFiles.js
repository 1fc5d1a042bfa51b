import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileNames, withStagingDirectory } from '../../src/attachments/storage.js';
import {
  authorizeUpload,
  completeUpload,
  createMemberUploader,
} from '../../src/attachments/upload.js';
import { getSeedId } from './definitions.js';
import { fileGenerators } from './files/index.js';
import { writeSeedItems } from './writeSeedItems.js';

/** Creates the records of the files in a workspace's messages, and lists them in `seeder.uploads`. */
export async function seedAttachments(seeder, workspace) {
  const workspaceId = getSeedId(workspace.name);
  for (const { author, files = [] } of workspace.messages) {
    const user = seeder.users[author];
    const items = files.map((name) => {
      const id = getSeedId(workspace.name, name);
      seeder.uploads.push({ user, fields: { id, workspaceId, name } });
      return { type: 'attachment.create', id, data: { name, mime: '', bytes: 0 } };
    });
    await writeSeedItems(seeder, { workspaceId, user, items });
  }
}

/** Stores a file as an upload does. Its record must be committed. */
export function uploadSeedFile(context, { user, fields }) {
  return withStagingDirectory(context.config, async (stagingDirectory) => {
    const uploader = createMemberUploader({ user });
    const upload = await authorizeUpload(context, { uploader, fields });
    const content = await fileGenerators[fields.name]();
    await writeFile(path.join(stagingDirectory, fileNames.original), content);
    await completeUpload(context, { upload, stagingDirectory });
  });
}
