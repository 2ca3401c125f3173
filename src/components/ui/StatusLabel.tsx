import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type TextVariant } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type StatusLabelProps = {
  label: string;
  icon: IconName;
  color?: ColorName;
  variant?: TextVariant;
  iconSize?: number;
};

/** An icon and a short text in one color, such as "All picks in" or "Locked". */
export function StatusLabel({
  label,
  icon,
  color = 'textSecondary',
  variant = 'caption',
  iconSize = 15,
}: StatusLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={iconSize} color={color} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
