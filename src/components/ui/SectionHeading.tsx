import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="captionStrong" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
  },
  title: { flex: 1 },
}));
