import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { formatExactTime } from '@/utils/formatTime';
import {
  describeChangeLine,
  listChangeLines,
  type ChangeLine,
  type PickSetChange,
} from '@/utils/pickHistory';

const SOURCE_LABELS = { member: undefined, commissioner: 'Commissioner', automatic: 'Auto-pick' };

function getLineIcon({ oldValue, newValue }: ChangeLine) {
  if (newValue === undefined) return { name: 'remove-circle', color: 'error' } as const;
  if (oldValue === undefined) return { name: 'add-circle', color: 'success' } as const;
  return { name: 'swap-horizontal', color: 'warning' } as const;
}

export function PickChangeCard({
  change,
  weekLabel,
}: {
  change: PickSetChange;
  weekLabel: string;
}) {
  const sourceLabel = SOURCE_LABELS[change.source];
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="label" style={styles.text}>
          {formatExactTime(change.savedAt)}
        </AppText>
        {sourceLabel && <Badge label={sourceLabel} />}
        <AppText variant="overline" color="textSecondary">
          {weekLabel}
        </AppText>
      </View>
      {listChangeLines(change).map((line) => (
        <View key={line.key} accessible style={styles.row}>
          <Icon size={16} {...getLineIcon(line)} />
          <AppText style={styles.text}>{describeChangeLine(line)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {line.subject}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
