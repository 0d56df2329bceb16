import { applyOpacity, THEMES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(
  foregrounds: string[],
  backgrounds: string[],
): string[] {
  return foregrounds.flatMap(foreground =>
    backgrounds
      .filter(
        background => getContrast(foreground, background) < MIN_TEXT_CONTRAST,
      )
      .map(background => `${foreground} on ${background}`),
  );
}

test('the contrast formula separates the greys on either side of 4.5:1', () => {
  expect(listLowContrastPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    '#777777 on #FFFFFF',
  ]);
});

describe.each(Object.values(THEMES))(
  'the $scheme theme',
  ({ colors, tones }) => {
    const toneColors = Object.values(tones);

    test('every text colour has 4.5:1 contrast on every surface and tint', () => {
      const textColors = [
        colors.textPrimary,
        ...toneColors.map(tone => tone.text),
      ];
      const backgrounds = [
        colors.background,
        colors.surface,
        colors.sheet,
        colors.control,
        ...toneColors.map(tone => tone.tint),
      ];

      expect(listLowContrastPairs(textColors, backgrounds)).toEqual([]);
    });

    test('labels have 4.5:1 contrast on every fill', () => {
      const fills = toneColors.map(tone => tone.fill);

      expect(listLowContrastPairs([colors.onAccent], fills)).toEqual([]);
    });
  },
);

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#62C268', 0.04)).toBe('#62C2680a');
});
