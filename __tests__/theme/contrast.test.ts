import { darkTheme, lightTheme } from '../../src/theme/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text in the %s theme keeps a contrast of 4.5', (_, { colors, tones }) => {
  const grounds = [colors.page, colors.card, colors.inset];
  const pairs = [
    [colors.onAccent, colors.accent],
    [colors.onAccent, tones.danger.ink],
    ...Object.values(tones).flatMap(({ ink, tint }) =>
      [...grounds, tint].flatMap((ground) =>
        [ink, colors.text, colors.textSecondary].map((text) => [text, ground]),
      ),
    ),
  ];

  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
