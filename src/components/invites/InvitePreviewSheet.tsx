import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormatIcon } from '@/components/ui/FormatIcon';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { useAcceptInvite } from '@/hooks/invites/useAcceptInvite';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { pluralize } from '@/utils/formatText';

type InvitePreview = Schema<'InvitePreviewPublic'>;

const STATUS_LABELS = { setup: 'not started yet', active: 'under way', completed: 'finished' };

const LOCK_LABELS = {
  perGame: 'Picks lock at each game’s kickoff',
  weekStart: 'Picks lock at the week’s first kickoff',
};

function listFacts(preview: InvitePreview): { icon: IconName; label: string }[] {
  const lockLabel =
    preview.format === 'box' ? 'The grid locks by kickoff' : LOCK_LABELS[preview.lockRule];
  return [
    { icon: 'people-outline', label: pluralize(preview.memberCount, 'member') },
    { icon: 'calendar-outline', label: `${preview.leagueName}, ${STATUS_LABELS[preview.status]}` },
    { icon: 'lock-closed-outline', label: lockLabel },
  ];
}

type InvitePreviewSheetProps = { code: string; preview: InvitePreview; onClose: () => void };

/** Open for as long as it is mounted. */
export function InvitePreviewSheet({ code, preview, onClose }: InvitePreviewSheetProps) {
  const router = useRouter();
  const acceptInvite = useAcceptInvite();
  const format = formats[preview.format];

  function joinPool() {
    acceptInvite.mutate(code, { onSuccess: (pool) => router.replace(`/pools/${pool.id}`) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={preview.name}
      subtitle={`Run by ${preview.commissionerName}`}
      isBusy={acceptInvite.isPending}
    >
      <Card style={styles.formatCard}>
        <YardLineBackdrop color={format.color} />
        <FormatIcon format={preview.format} size={44} isOnColor />
        <View style={styles.texts}>
          <AppText variant="subheading" color="textOnColor">
            {format.label}
          </AppText>
          <AppText color="textOnColor">{preview.summary}</AppText>
        </View>
      </Card>
      <View style={styles.facts}>
        {listFacts(preview).map((fact) => (
          <View key={fact.icon} style={styles.fact}>
            <Icon name={fact.icon} size={20} color="textSecondary" />
            <AppText variant="bodyLarge" style={styles.texts}>
              {fact.label}
            </AppText>
          </View>
        ))}
      </View>
      {acceptInvite.error && <Banner tone="error" message={getErrorMessage(acceptInvite.error)} />}
      {preview.refusalMessage ? (
        <>
          <Banner tone="warning" message={preview.refusalMessage} />
          <Button label="Done" variant="outlined" onPress={onClose} />
        </>
      ) : (
        <Button label="Join pool" isLoading={acceptInvite.isPending} onPress={joinPool} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  formatCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { gap: spacing.sm, padding: spacing.xs },
});
