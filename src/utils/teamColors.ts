import { palette, type Theme } from '@/constants/theme';

import { getContrastRatio, maximizeBrightness, MIN_TEXT_CONTRAST, mixColors } from './color';

export type TeamColorSource = { primaryColor: string; secondaryColor: string };

export type TeamColors = {
  /** The primary color, adjusted to be distinct from the theme's surface and to carry `text`. */
  fill: string;
  text: string;
  ring: string;
};

const MIN_SURFACE_CONTRAST = 1.35;

/** A fill below this contrast with white would lose its hue if darkened, so it takes black text. */
const MIN_DARKENABLE_CONTRAST = 3;
const MIX_STEP_COUNT = 50;
const PURE_BLACK = '#000000';

/** Mixes `color` toward `target` by the smallest step that reaches `minContrast` with `against`. */
function adjustContrast(
  color: string,
  target: string,
  against: string,
  minContrast: number,
): string {
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, target, step / MIX_STEP_COUNT);
    if (getContrastRatio(candidate, against) >= minContrast) {
      return candidate;
    }
  }
  return target;
}

export function getTeamColors(team: TeamColorSource, theme: Theme): TeamColors {
  const { primaryColor, secondaryColor: ring } = team;
  const target = theme.scheme === 'dark' ? maximizeBrightness(primaryColor) : PURE_BLACK;
  const fill = adjustContrast(primaryColor, target, theme.colors.surface, MIN_SURFACE_CONTRAST);

  if (getContrastRatio(fill, palette.white) < MIN_DARKENABLE_CONTRAST) {
    return { fill, text: palette.black, ring };
  }
  return {
    fill: adjustContrast(fill, PURE_BLACK, palette.white, MIN_TEXT_CONTRAST),
    text: palette.white,
    ring,
  };
}
