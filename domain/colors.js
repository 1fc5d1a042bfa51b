/** The colours that workspaces and list choices store. The theme maps each to light and dark. */
export const accentColors = Object.freeze([
  '#1967ce',
  '#007e76',
  '#b75610',
  '#c13859',
  '#614fbd',
  '#336a94',
]);
