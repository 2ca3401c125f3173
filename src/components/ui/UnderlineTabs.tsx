import { useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { fonts, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

type UnderlineTabsProps<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];

  return (
    <View role="tablist" style={styles.row}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((current) => ({ ...current, [tab.value]: layout }))
            }
            style={styles.tab}
          >
            <AppText
              variant="tab"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              style={isSelected && styles.selectedLabel}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
      {selectedLayout && (
        <SlidingIndicator
          offset={selectedLayout.x + spacing.md}
          width={selectedLayout.width - 2 * spacing.md}
          style={styles.underline}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  selectedLabel: { fontFamily: fonts.medium },
  underline: { bottom: spacing.xs, height: 2, borderRadius: 1, backgroundColor: colors.text },
}));
