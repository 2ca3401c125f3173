import { opacities, palette, radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

const SQUARE_GAP = 2;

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
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.badge,
  },
  open: { borderColor: colors.surface },
  claimed: { backgroundColor: colors.surface },
  own: { backgroundColor: colors.text },
  pending: { backgroundColor: colors.text, opacity: opacities.disabled },
  winner: { backgroundColor: palette.gold },
  unclaimedWinner: { borderColor: palette.gold },
  leader: { borderColor: colors.error },
  swatch: { width: 11, height: 11, borderWidth: 2, borderColor: 'transparent', borderRadius: 2 },
}));
