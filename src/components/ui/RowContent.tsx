import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
};

/** The icon, title and subtitle that ListRow, SwitchRow and OptionList share. */
export function RowContent({ title, subtitle, icon, color }: RowContentProps) {
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="tab" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export const useRowStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

const styles = StyleSheet.create({ texts: { flex: 1 } });
