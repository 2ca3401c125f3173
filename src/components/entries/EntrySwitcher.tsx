import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { EdgeSwipeBlocker } from '@/components/navigation/EdgeSwipeBlocker';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { MyEntry } from '@/services/api/models';

type EntrySwitcherProps = {
  entries: MyEntry[];
  selectedEntryId: string;
  onSelect: (entryId: string) => void;
};

export function EntrySwitcher({ entries, selectedEntryId, onSelect }: EntrySwitcherProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  // A card or a link can select an entry whose chip starts off screen.
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - spacing.xxl), animated: false });
  }

  return (
    <EdgeSwipeBlocker>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label="Your entries"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {entries.map((entry) => {
          const isSelected = entry.id === selectedEntryId;
          return (
            <Touchable
              key={entry.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(entry.id)}
              onLayout={isSelected ? revealChip : undefined}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="bodyStrong" color={isSelected ? 'textInverse' : 'text'}>
                  {entry.eliminated ? `${entry.name} (out)` : entry.name}
                </AppText>
                {entry.duePickCount > 0 && <Badge label={`${entry.duePickCount} due`} />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </EdgeSwipeBlocker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
