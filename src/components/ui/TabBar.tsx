import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { applyOpacity } from '@/utils/color';

import { TabBarButton, type TabBarItem } from './TabBarButton';

type TabBarProps<Key extends string> = {
  items: readonly TabBarItem<Key>[];
  selectedKey: string;
  onSelect: (key: Key) => void;
};

/** Overlays the bottom of the screen; the screens under it set `hasTabBar`. */
export function TabBar<Key extends string>({ items, selectedKey, onSelect }: TabBarProps<Key>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} style={StyleSheet.absoluteFill} />
      ) : (
        <BlurView tint={scheme} intensity={80} style={StyleSheet.absoluteFill}>
          <View style={styles.tint} />
        </BlurView>
      )}
      <View role="tablist" style={styles.row}>
        {items.map((item) => (
          <TabBarButton
            key={item.key}
            item={item}
            isSelected={item.key === selectedKey}
            onPress={() => onSelect(item.key)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // Keeps the labels at 4.5:1 over any content, also on Android, where the view is not blurred.
  tint: { flex: 1, backgroundColor: applyOpacity(colors.background, 0.88) },
  row: { flexDirection: 'row', height: sizes.tabBar },
}));
