import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Schema } from '@/services/api/types';
import { formatKickoff } from '@/utils/formatTime';

type MessageCardProps = { message: Schema<'MessagePublic'>; now: number; avatarColor?: string };

export function MessageCard({ message, now, avatarColor }: MessageCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <Avatar name={message.authorName} backgroundColor={avatarColor} />
        <View style={styles.author}>
          <AppText variant="label" numberOfLines={1}>
            {message.authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatKickoff(message.createdAt, now)}
          </AppText>
        </View>
      </View>
      <AppText variant="bodyLarge" selectable>
        {message.body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
