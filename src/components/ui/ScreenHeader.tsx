import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { YardLineBackdrop } from './YardLineBackdrop';

const MAX_LARGE_TITLE_LENGTH = 22;

export type HeaderAction = Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress' | 'size' | 'isDisabled'
>;

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Shown at the start of the row, such as the wordmark. */
  leading?: ReactNode;
  actions?: HeaderAction[];
  /** A format color, drawn as a yard-line backdrop under white content. */
  backdropColor?: string;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions = [],
  backdropColor,
}: ScreenHeaderProps) {
  const { top } = useSafeAreaInsets();
  const color = backdropColor ? 'textOnColor' : 'text';
  const actionsWidth = actions.length * sizes.touchTarget;

  return (
    <View style={{ paddingTop: top, paddingBottom: backdropColor ? spacing.xs : 0 }}>
      {backdropColor ? (
        <>
          <StatusBar style="light" />
          <YardLineBackdrop color={backdropColor} variant="header" />
        </>
      ) : null}
      <View style={styles.row}>
        {leading ? (
          <View style={styles.leading}>{leading}</View>
        ) : (
          <View style={styles.side}>
            {onBack && (
              <IconButton icon="chevron-back" label="Back" color={color} onPress={onBack} />
            )}
            {onClose && (
              <IconButton icon="close" label="Close" size={28} color={color} onPress={onClose} />
            )}
          </View>
        )}
        <View style={styles.titles}>
          {title ? (
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'label' : 'heading'}
              color={color}
              align="center"
              numberOfLines={2}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="caption" color={color} align="center" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.side, styles.actions, actionsWidth > 0 && { minWidth: actionsWidth }]}>
          {actions.map((action) => (
            <IconButton key={action.label} color={color} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, padding: spacing.xs },
  leading: { paddingLeft: spacing.sm },
  // Both sides grow equally, which centers a short title and lets a long one use the free width.
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
