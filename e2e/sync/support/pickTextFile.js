import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { prepareFile } from '../../../src/data/attachments/prepareFile.js';

/** Resolves to a prepared file, as if the user had picked a document with this `content`. */
export function pickTextFile(device, content) {
  const sourcePath = path.join(device.directory, `${randomUUID()}.txt`);
  writeFileSync(sourcePath, content);
  const source = { uri: pathToFileURL(sourcePath).href, name: 'Notes.txt', mime: 'text/plain' };
  return device.run(prepareFile, { source, kind: 'document' });
}
