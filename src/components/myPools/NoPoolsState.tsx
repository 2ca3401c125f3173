import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormatIcon } from '@/components/ui/FormatIcon';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { poolFormats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

const ICON_SIZE = 52;
const ICONS_PER_ROW = 4;

export function NoPoolsState({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const router = useRouter();
  const paddingBottom = useListBottomPadding({ hasTabBar: true });

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <EmptyState
        icon={<FormatIcons />}
        title="No pools yet"
        message="Start one for your group in any of eight formats, or join with the code you were sent."
      >
        <Button label="Create pool" icon="add" onPress={() => router.navigate('/create')} />
        <Button
          label="Join with code"
          icon="enter-outline"
          variant="outlined"
          onPress={() => router.navigate('/join')}
        />
      </EmptyState>
    </ScrollView>
  );
}

function FormatIcons() {
  return (
    <View style={styles.icons}>
      {poolFormats.map((format) => (
        <FormatIcon key={format} format={format} size={ICON_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    width: ICONS_PER_ROW * (ICON_SIZE + spacing.md),
    marginBottom: spacing.lg,
  },
});
