import { createLocalSession } from '../../data/testing/createLocalSession.js';
import { createFileSync } from './createFileSync.js';

test('a download starts after the launch has deleted its interrupted directory', async () => {
  const session = await createLocalSession();
  const attachment = { id: session.createId(), workspaceId: session.createId() };
  const calls = [];
  const adapters = {
    ...session.adapters,
    fileSystem: {
      listDirectory: async () => [`${attachment.id}-thumbnail`],
      deleteDirectory: async () => calls.push('deleteDirectory'),
      getSize: async () => 3,
      readHeader: async () => [0xff, 0xd8, 0xff],
    },
    fileTransfer: {
      async download() {
        calls.push('download');
        return { status: 200 };
      },
    },
  };
  const fileSync = createFileSync(
    { ...session, adapters },
    { runSaga: () => ({ cancel() {} }), timing: { requestTimeout: 15_000 } },
  );
  fileSync.start('token');

  await fileSync.download(attachment, 'thumbnail');
  await fileSync.stop();
  await session.close();

  expect(calls).toEqual(['deleteDirectory', 'download']);
});
