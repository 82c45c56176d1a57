import { parseRgb } from './colorUtils';
import { DARK_PALETTE, LIGHT_PALETTE, TEXT_COLOR_ROLES } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = parseRgb(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(foregrounds: string[], backgrounds: string[]): string[][] {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => {
      const luminances = pair.map((color) => computeLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
    });
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette has a contrast of 4.5:1', (_name, palette) => {
  const surfaces = [palette.page, palette.card, palette.inset];

  test('for text on every surface', () => {
    const textColors = TEXT_COLOR_ROLES.map((role) => palette[role]);

    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  test('for metric colors on every surface', () => {
    expect(findLowContrastPairs(Object.values(palette.metric), surfaces)).toEqual([]);
  });

  test('for text on colored fills', () => {
    const { primary, powerZones, effortZones, grades, ghosts, holders, avatars, medal } = palette;
    const fills = [[primary], powerZones, effortZones, grades, ghosts, holders, avatars].flat();

    expect(findLowContrastPairs([palette.onPrimary], [...fills, ...Object.values(medal)])).toEqual(
      [],
    );
  });

  test('for text on status colors', () => {
    const fills = [palette.success, palette.warning, palette.error];

    expect(findLowContrastPairs([palette.onStatus], fills)).toEqual([]);
  });
});
