import { acquireRuntime } from './acquireRuntime.js';
import { createRuntime } from './createRuntime.js';

jest.mock('./createRuntime.js', () => ({ createRuntime: jest.fn() }));

let adapters;
let events;

beforeEach(() => {
  adapters = {};
  events = [];
  createRuntime.mockImplementation(async () => {
    events.push('started');
    return {
      async stop() {
        await new Promise(setImmediate);
        events.push('stopped');
      },
    };
  });
});

test('holders that start at the same time share one runtime', async () => {
  const [first, second] = await Promise.all([acquireRuntime(adapters), acquireRuntime(adapters)]);

  expect(first.runtime).toBe(second.runtime);
});

test('keeps running until the last holder releases it', async () => {
  const [first, second] = await Promise.all([acquireRuntime(adapters), acquireRuntime(adapters)]);

  await first.release();
  expect(events).toEqual(['started']);

  await second.release();
  expect(events).toEqual(['started', 'stopped']);
});

test('starts again only after the previous runtime has stopped', async () => {
  const { release } = await acquireRuntime(adapters);

  await Promise.all([release(), acquireRuntime(adapters)]);

  expect(events).toEqual(['started', 'stopped', 'started']);
});

test('can start after a failed start', async () => {
  createRuntime.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(acquireRuntime(adapters)).rejects.toThrow('The disk is full');

  await acquireRuntime(adapters);

  expect(events).toEqual(['started']);
});
