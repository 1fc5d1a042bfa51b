/** For controls over a photo, the viewer and the camera. The same in both themes. */
export const mediaColors = {
  page: '#03070d',
  scrim: 'rgba(3, 7, 13, 0.74)',
  text: '#ffffff',
  textSecondary: '#c5d3e3',
  track: 'rgba(255, 255, 255, 0.3)',
};
