import { prepareFile } from '../../data/attachments/prepareFile.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { formatCount } from '../format/formatCount.js';
import { useToast } from '../ui/index.js';

async function prepareFiles(prepare, sources, kind) {
  const files = [];
  const refusals = [];
  // One at a time: a decoded photo takes tens of megabytes.
  for (const source of sources) {
    const { isOk, result, errorMessage } = await prepare({ source, kind });
    if (isOk) files.push(result);
    else refusals.push({ name: source.name, errorMessage });
  }
  return { files, refusals };
}

function describeRefusals([{ name, errorMessage }, ...otherRefusals], sourceCount) {
  if (sourceCount === 1) return errorMessage;
  const others = formatCount(otherRefusals.length, 'other file');
  return `“${name}”${otherRefusals.length > 0 ? ` and ${others}` : ''} not added. ${errorMessage}`;
}

/** Returns `prepareSources(sources, kind)`, which shows refusals and resolves to the other files. */
export function usePrepareFiles() {
  const showToast = useToast();
  const { run } = useCommand(prepareFile);

  return async function prepareSources(sources, kind) {
    const { files, refusals } = await prepareFiles(run, sources, kind);
    if (refusals.length > 0)
      showToast(describeRefusals(refusals, sources.length), { tone: 'error' });
    return files;
  };
}
