const singleAspectRatio = { fallback: 4 / 3, minimum: 0.8, maximum: 2 };
const aspectRatiosByColumnCount = { 2: 4 / 3, 3: 1 };

/** Returns how many photos each row holds: pairs first, then threes, so no row has a gap. */
function getColumnCounts(photoCount) {
  const pairCount = (3 - (photoCount % 3)) % 3;
  const tripleCount = (photoCount - 2 * pairCount) / 3;
  return [...Array(pairCount).fill(2), ...Array(tripleCount).fill(3)];
}

/** Returns `[{ photos, aspectRatio }]`, the rows of an album and the shape of their tiles. */
export function getAlbumRows(photos) {
  if (photos.length === 1) {
    const [{ width, height }] = photos;
    const { fallback, minimum, maximum } = singleAspectRatio;
    const aspectRatio = width && height ? width / height : fallback;
    return [{ photos, aspectRatio: Math.min(Math.max(aspectRatio, minimum), maximum) }];
  }
  const remainingPhotos = [...photos];
  return getColumnCounts(photos.length).map((columnCount) => ({
    photos: remainingPhotos.splice(0, columnCount),
    aspectRatio: aspectRatiosByColumnCount[columnCount],
  }));
}
