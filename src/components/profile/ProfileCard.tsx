import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { palette, spacing } from '@/constants/theme';

export function ProfileCard({ displayName, email }: { displayName: string; email: string }) {
  return (
    <Card isPadded={false}>
      <YardLineBackdrop color={palette.brand} variant="header" />
      <View accessible style={styles.content}>
        <Avatar name={displayName} size={64} />
        <View style={styles.texts}>
          <AppText variant="title" color="textOnColor">
            {displayName}
          </AppText>
          <AppText color="textOnColor" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1 },
});
