import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

export function AuthHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
