/**
 * Returns a `fileTransfer` adapter on `fetch`, which holds each file in memory.
 *
 * @param {{ readBlob(path): Promise<Blob>, writeBlob(path, blob): Promise<void> }} storage
 */
export function createFetchTransfer({ readBlob, writeBlob }) {
  return {
    async upload({ url, headers, fields, path, signal, onProgress }) {
      const file = await readBlob(path);
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', file, path.split('/').at(-1));
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(file.size);
      return { status: response.status, body: await response.text() };
    },

    async download({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      const file = await response.blob();
      if (response.ok) await writeBlob(path, file);
      onProgress(file.size);
      return { status: response.status };
    },
  };
}
