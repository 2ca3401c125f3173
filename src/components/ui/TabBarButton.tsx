import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export type TabBarItem<Key extends string = string> = {
  key: Key;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
};

type TabBarButtonProps = { item: TabBarItem; isSelected: boolean; onPress: () => void };

export function TabBarButton({ item, isSelected, onPress }: TabBarButtonProps) {
  const { label, icon, selectedIcon, badgeCount = 0 } = item;
  const color = isSelected ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="footnote" color="textOnHighlight" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    alignItems: 'center',
    minWidth: 16,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: palette.highlight,
  },
});
