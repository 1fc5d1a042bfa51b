import { accentColors } from '@fieldstone/domain';

const accentDefinitions = {
  '#1967ce': {
    name: 'Blue',
    light: { tint: '#e0ebfa', text: '#1259b5' },
    dark: { tint: '#15335c', text: '#a9ccff' },
  },
  '#007e76': {
    name: 'Teal',
    light: { tint: '#dcefed', text: '#006b64' },
    dark: { tint: '#0b3b3f', text: '#86dcd2' },
  },
  '#b75610': {
    name: 'Orange',
    light: { tint: '#f7e9df', text: '#9f4809' },
    dark: { tint: '#43301f', text: '#ffbe8c' },
  },
  '#c13859': {
    name: 'Rose',
    light: { tint: '#f8e4e9', text: '#af2a4a' },
    dark: { tint: '#42233a', text: '#ffabbf' },
  },
  '#614fbd': {
    name: 'Violet',
    light: { tint: '#eae7f7', text: '#5644b0' },
    dark: { tint: '#29295a', text: '#c6bcff' },
  },
  '#336a94': {
    name: 'Slate',
    light: { tint: '#e3ecf2', text: '#2b5d83' },
    dark: { tint: '#1c3750', text: '#a8cde9' },
  },
};

/**
 * Maps a stored workspace or choice colour to `{name, fill, tint, text}` for a colour scheme.
 * `fill` carries white content and `tint` carries `text`. An unknown colour maps to the first accent.
 */
export function getAccent(storedColor, scheme) {
  const fill = accentColors.includes(storedColor) ? storedColor : accentColors[0];
  const definition = accentDefinitions[fill];
  return { name: definition.name, fill, ...definition[scheme] };
}

/** Returns the same accent colour for the same key, such as a user id. */
export function getAccentColorForKey(key) {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return accentColors[checksum % accentColors.length];
}
