import { View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { SavedPick } from '@/utils/picks/types';

const SOURCE_NOTES = {
  automatic: { label: 'Picked automatically', icon: 'flash' },
  commissioner: { label: 'Entered by the commissioner', icon: 'person' },
} as const;

/** A strip under a game row, for a pick that the member did not make. */
export function PickNote({ source }: { source: SavedPick['source'] | undefined }) {
  const styles = useStyles();
  if (!source || source === 'member') return null;
  return (
    <View style={styles.strip}>
      <StatusLabel {...SOURCE_NOTES[source]} variant="footnote" iconSize={11} />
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
