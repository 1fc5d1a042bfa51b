import { accentColors } from '@fieldstone/domain';
import { themes } from './themes.js';

const minimumTextContrast = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces = ['page', 'card', 'raised', 'muted', 'inset', 'boardColumn', 'selected'];
const textColors = ['text', 'textSecondary', 'accentText', 'error', 'warning', 'success'];
const colorPairs = [
  ...textColors.flatMap((textColor) => surfaces.map((surface) => [textColor, surface])),
  ...['errorFill', 'warningFill', 'successFill', 'ownBubble'].flatMap((surface) =>
    ['text', 'textSecondary', 'accentText'].map((textColor) => [textColor, surface]),
  ),
  ['text', 'searchMatch'],
  ['onFill', 'primary'],
  ['onFill', 'danger'],
  ['onInverse', 'inverse'],
  ['inverseAccentText', 'inverse'],
];

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones, brand, getAccent }) => {
  test.each(colorPairs)('%s is readable on %s', (textColor, surface) => {
    expect(getContrast(colors[textColor], colors[surface])).toBeGreaterThan(minimumTextContrast);
  });

  test.each(Object.keys(tones))('%s text is readable on its tint', (tone) => {
    expect(getContrast(tones[tone].text, tones[tone].tint)).toBeGreaterThan(minimumTextContrast);
  });

  test.each(accentColors)('accent %s text is readable on its tint', (color) => {
    const { text, tint } = getAccent(color);
    expect(getContrast(text, tint)).toBeGreaterThan(minimumTextContrast);
  });

  test.each(accentColors)('accent %s text is readable on a card', (color) => {
    expect(getContrast(getAccent(color).text, colors.card)).toBeGreaterThan(minimumTextContrast);
  });

  test.each(accentColors)('initials are readable on accent %s', (color) => {
    expect(getContrast(colors.onFill, getAccent(color).fill)).toBeGreaterThan(minimumTextContrast);
  });

  test('cover text is readable on the lightest hill', () => {
    expect(getContrast(brand.textSecondary, brand.farHill)).toBeGreaterThan(minimumTextContrast);
  });

  test('an unknown stored colour maps to the first accent', () => {
    expect(getAccent('constructor').fill).toBe('#1967ce');
  });
});
