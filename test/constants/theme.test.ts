import { formats } from '@/constants/formats';
import { palette, themes } from '@/constants/theme';
import { getContrastRatio } from '@/utils/color';

const TEXT_COLORS = ['text', 'textSecondary', 'success', 'error', 'warning'] as const;

const TEXT_AND_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.map((name) => [name, 'background'] as const),
  ...TEXT_COLORS.map((name) => [name, 'surface'] as const),
  ['success', 'successSurface'],
  ['error', 'errorSurface'],
  ['warning', 'warningSurface'],
  ['textInverse', 'text'],
  ['textInverse', 'error'],
] as const;

it('computes the WCAG reference contrast of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([themes.light, themes.dark])('in the $scheme theme', ({ colors }) => {
  it.each(TEXT_AND_BACKGROUND_PAIRS)('shows %s on %s at 4.5:1', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.values(formats))('shows text on the $label color at 4.5:1', ({ color }) => {
    expect(getContrastRatio(colors.textOnColor, color)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['highlight', 'gold', 'silver', 'bronze'] as const)(
    'shows text on %s at 4.5:1',
    (name) => {
      expect(getContrastRatio(colors.textOnHighlight, palette[name])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
