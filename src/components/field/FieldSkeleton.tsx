import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { ROW_HEIGHT } from './fieldLayout';

export function FieldSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton label="Loading the field" style={styles.skeleton}>
      <Card variant="outlined" isPadded={false}>
        {Array.from({ length: 9 }, (_, index) => (
          <FieldPlaceholderRow key={index} columnCount={5} />
        ))}
      </Card>
    </Skeleton>
  );
}

export function FieldPlaceholderRow({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={76} style={styles.name} />
      {Array.from({ length: columnCount }, (_, index) => (
        <SkeletonBlock key={index} width={52} height={32} radius={radii.card} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { marginLeft: spacing.sm, marginRight: 35 },
}));
