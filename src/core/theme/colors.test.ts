import { OPERATOR_COLORS } from '@/features/catalog/presentation/operator-colors';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map((digits) => parseInt(digits, 16))
    : color.match(/[\d.]+/g).map(Number);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `fill` is measured over both black and white. */
function getWorstContrast(text, fill) {
  const [red, green, blue, alpha = 1] = parseChannels(fill);
  const contrasts = [0, 255].map((backdrop) => {
    const luminances = [
      parseChannels(text),
      [red, green, blue].map((value) => value * alpha + backdrop * (1 - alpha)),
    ].map((channels) => getLuminance(channels) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  });
  return Math.min(...contrasts);
}

function listColorPairs(colors) {
  const surfaces = ['background', 'card', 'floating', 'track', 'thumb'];
  const textColors = ['text', 'secondaryText', 'accent', 'danger'];
  const chips = ['imminent', 'tight', 'plenty', 'stale'];
  return [
    ...surfaces.flatMap((surface) =>
      textColors.map((text) => [colors[text], colors[surface]])
    ),
    ...chips.map((chip) => [colors[chip].text, colors[chip].fill]),
    ...[colors.imminent.fill, colors.tight.text, colors.plenty.text].map(
      (outlinedChipText) => [outlinedChipText, colors.card]
    ),
    ...[colors.accent, ...colors.legs].map((fill) => [colors.onAccent, fill]),
    [colors.accent, colors.accentTint],
    [colors.danger, colors.dangerTint],
  ];
}

it.each([
  ['light', listColorPairs(LIGHT_COLORS)],
  ['dark', listColorPairs(DARK_COLORS)],
  [
    'operator',
    Object.values(OPERATOR_COLORS).map(({ text, fill }) => [text, fill]),
  ],
])('gives every %s colour pair a contrast of 4.5:1', (_name, pairs) => {
  const weakPairs = pairs.filter(
    ([text, fill]) => getWorstContrast(text, fill) < MIN_CONTRAST
  );
  expect(weakPairs).toEqual([]);
});
