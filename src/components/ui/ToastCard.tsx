import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type ToastTone = 'success' | 'error';

export function ToastCard({ tone, message }: { tone: ToastTone; message: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);

  // gluestack wraps a toast in React Native's SafeAreaView, which applies insets on iOS only.
  const marginTop = spacing.sm + (Platform.OS === 'ios' ? 0 : top);

  return (
    <View accessible role="alert" style={[styles.card, styles[tone], { marginTop }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color="textInverse" />
      <AppText variant="bodyStrong" color="textInverse" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
  success: { backgroundColor: colors.text },
  error: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));
