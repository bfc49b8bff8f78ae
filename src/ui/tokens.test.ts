import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const TONES = ['primary', 'health', 'expenses', 'map', 'badges', 'diary', 'warning', 'danger', 'neutral'];
const COLOR_PAIRS = [
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    [tone, 'background'],
    ['textMuted', `${tone}Tint`],
  ]),
  ['textMuted', 'border'],
  ['text', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['brandAccent', 'brand'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor) + 0.05, getLuminance(secondColor) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s text colours keep a contrast of 4.5', (_name, colors) => {
  expect(COLOR_PAIRS.filter(([text, ground]) => getContrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
