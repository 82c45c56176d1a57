import type { Palette } from './palettes';

const DEFAULT_TINT_OPACITY = 0.1;

/** The lower bound of each of `Palette.grades` after the first. */
export const GRADE_BOUNDS_PCT = [3, 6, 9, 12];

/** `hexColor` is `#RRGGBB`. */
export function parseRgb(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** A translucent version of a `#RRGGBB` color. */
export function getTint(hexColor: string, opacity = DEFAULT_TINT_OPACITY): string {
  return `rgba(${parseRgb(hexColor).join(', ')}, ${opacity})`;
}

/** The same `key` always selects the same element of `colors`. */
export function selectStableColor(colors: string[], key: string): string {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return colors[hash % colors.length];
}

export function getGradeColor(palette: Palette, gradePct: number): string {
  return palette.grades[GRADE_BOUNDS_PCT.filter((boundPct) => gradePct >= boundPct).length];
}
