import { opacities, palette, radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

const SQUARE_GAP = 2;

/** An outline thickens the border without changing the square's size. */
function buildRingStyle(color: string) {
  return {
    borderColor: color,
    outlineColor: color,
    outlineStyle: 'solid',
    outlineWidth: 1,
  } as const;
}

export const useSquareStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: SQUARE_GAP },
  row: { flexDirection: 'row', gap: SQUARE_GAP },
  // Every square has a border, so that the outlined ones are the same size as the rest.
  square: {
    flex: 1,
    aspectRatio: 1,
    minWidth: 0,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.badge,
  },
  open: { borderColor: colors.border },
  claimed: { backgroundColor: colors.surface },
  own: { backgroundColor: colors.text },
  pending: { backgroundColor: colors.text, opacity: opacities.disabled },
  winner: { backgroundColor: palette.gold },
  unclaimedWinner: buildRingStyle(palette.gold),
  leader: buildRingStyle(colors.error),
  swatch: { width: 11, height: 11, borderWidth: 1, borderColor: 'transparent', borderRadius: 2 },
}));
