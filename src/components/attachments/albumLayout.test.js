import { getAlbumRows } from './albumLayout.js';

test.each([
  [2, [2]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [10, [2, 2, 3, 3]],
])('%i photos fill rows of %j', (photoCount, expectedCounts) => {
  const rows = getAlbumRows(Array(photoCount).fill({}));

  expect(rows.map(({ photos }) => photos.length)).toEqual(expectedCounts);
});

test.each([
  [{ width: 1500, height: 1000 }, 1.5],
  [{ width: 9000, height: 1000 }, 2],
  [{ width: 1000, height: 9000 }, 0.8],
  [{ width: null, height: null }, 4 / 3],
])('a single photo of %j has the aspect ratio %d', (photo, aspectRatio) => {
  expect(getAlbumRows([photo])).toMatchObject([{ aspectRatio }]);
});
