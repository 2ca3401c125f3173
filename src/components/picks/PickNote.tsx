import { View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { SOURCE_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { SavedPick } from '@/utils/picks/types';

/** A strip under a game row, for a pick that the member did not make. */
export function PickNote({ source }: { source: SavedPick['source'] | undefined }) {
  const styles = useStyles();
  const mark = source && SOURCE_MARKS[source];
  if (!mark) return null;
  return (
    <View style={styles.strip}>
      <StatusLabel {...mark} variant="footnote" iconSize={11} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
}));
