import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EdgeSwipeBlocker } from '@/components/navigation/EdgeSwipeBlocker';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.5;
const MIN_CHIP_WIDTH = 74;
const CHARACTER_WIDTH = 8;

type WeekOption = { week: number; label: string };

type WeekSelectorProps = {
  weeks: readonly WeekOption[];
  selectedWeek: number;
  onSelect: (week: number) => void;
};

/** Computed, not measured, so that every chip's offset is known on the first render. */
function getChipWidth(label: string, fontScale: number): number {
  const width = Math.max(MIN_CHIP_WIDTH, label.length * CHARACTER_WIDTH + spacing.lg);
  return width * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

export function WeekSelector({ weeks, selectedWeek, onSelect }: WeekSelectorProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);

  const chipWidths = weeks.map(({ label }) => getChipWidth(label, fontScale));
  const selectedIndex = weeks.findIndex(({ week }) => week === selectedWeek);
  const selectedWidth = chipWidths[selectedIndex] ?? 0;
  const selectedOffset = chipWidths
    .slice(0, selectedIndex)
    .reduce<number>((sum, width) => sum + width, spacing.gutter);

  useEffect(() => {
    if (viewportWidth === 0 || selectedWidth === 0) {
      return;
    }
    const x = Math.max(0, selectedOffset - (viewportWidth - selectedWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: hasScrolledRef.current && !isMotionReduced });
    hasScrolledRef.current = true;
  }, [selectedOffset, selectedWidth, viewportWidth, isMotionReduced]);

  return (
    <EdgeSwipeBlocker>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label="Weeks"
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {selectedIndex >= 0 && (
          <SlidingIndicator offset={selectedOffset} width={selectedWidth} style={styles.outline} />
        )}
        {weeks.map(({ week, label }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={week}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(week)}
              style={[styles.chip, { width: chipWidths[index] }]}
            >
              <AppText
                variant={isSelected ? 'label' : 'bodyLarge'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </EdgeSwipeBlocker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.gutter },
  chip: { alignItems: 'center', justifyContent: 'center' },
  outline: {
    top: spacing.xs,
    bottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
