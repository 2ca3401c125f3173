import { StyleSheet, Switch, View } from 'react-native';

import { palette, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type SwitchRowProps = Omit<RowContentProps, 'color'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row toggles the switch, which alone is smaller than a touch target. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps) {
  const styles = useRowStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={labelStyles.label}
      >
        <RowContent color={isDisabled ? 'textSecondary' : 'text'} {...contentProps} />
      </Touchable>
      <Switch
        aria-label={contentProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.sm}
        thumbColor={palette.white}
        trackColor={{ false: colors.borderStrong, true: colors.success }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );
}

const labelStyles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
