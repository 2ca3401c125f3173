import { useWindowDimensions } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

const ROW_HEIGHT = 56;
const MAX_FONT_SCALE = 2;

/** Every row has this height, so that the offset of any rank is known without loading it. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
}

/** The table's outline is drawn in parts, because its rows are separate items of a list. */
export const useTableStyles = createThemedStyles(({ colors }) => ({
  top: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  sides: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.borderStrong },
  bottom: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  row: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  ownRow: { backgroundColor: colors.surface },
  ownMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.text,
  },
  name: { flex: 1 },
  detail: { minWidth: 48, textAlign: 'center' },
  points: { minWidth: 44, textAlign: 'right' },
}));
