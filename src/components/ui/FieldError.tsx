import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
