import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = {
  /** An icon's name, or an illustration in its place. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  /** The next actions, as buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} />
        </View>
      ) : (
        icon
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const MAX_CONTENT_WIDTH = 300;

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: MAX_CONTENT_WIDTH },
  actions: { gap: spacing.sm, width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginTop: spacing.lg },
}));
