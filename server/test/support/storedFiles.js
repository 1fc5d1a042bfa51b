import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the entries under a subdirectory of ATTACHMENT_DIRECTORY: a workspace id or 'staging'. */
export async function listStoredFiles(server, subdirectory) {
  const directory = path.join(server.context.config.attachmentDirectory, subdirectory);
  return readdir(directory, { recursive: true }).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  });
}
