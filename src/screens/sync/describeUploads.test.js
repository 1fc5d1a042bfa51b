import { describeUploads } from './describeUploads.js';

const photo = { isPhoto: true, bytes: 1.5 * 1024 * 1024 };
const report = { isPhoto: false, bytes: 512 * 1024 };

test.each([
  [[photo], 'photo · 1.5 MB'],
  [[photo, photo], 'photos · 3 MB'],
  [[photo, report], 'files · 2 MB'],
])('describes %j', (uploads, expectedText) => {
  expect(describeUploads(uploads)).toBe(expectedText);
});
