import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { useAcceptInvite } from '@/hooks/invites/useAcceptInvite';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { describeGameState, formatMatchup } from '@/utils/picks/games';

import { FormatCard } from './FormatCard';

type InvitePreview = Schema<'InvitePreviewPublic'>;

const STATUS_LABELS = {
  setup: 'Pool not started',
  active: 'Pool under way',
  completed: 'Pool finished',
};

const LOCK_LABELS = {
  perGame: 'Picks lock at each game’s kickoff',
  weekStart: 'Picks lock at the week’s first kickoff',
};

function describeSchedule({ boxGame, leagueName, status }: InvitePreview): string {
  if (!boxGame) return `${leagueName} · ${STATUS_LABELS[status]}`;
  return `${formatMatchup(boxGame)} · ${describeGameState(boxGame, getServerNow())}`;
}

function listFacts(preview: InvitePreview): { icon: IconName; label: string }[] {
  const lockLabel =
    preview.format === 'box' ? 'The grid locks by kickoff' : LOCK_LABELS[preview.lockRule];
  return [
    { icon: 'people-outline', label: pluralize(preview.memberCount, 'member') },
    { icon: 'calendar-outline', label: describeSchedule(preview) },
    { icon: 'lock-closed-outline', label: lockLabel },
  ];
}

type InvitePreviewSheetProps = { code: string; preview: InvitePreview; onClose: () => void };

/** Open for as long as it is mounted. */
export function InvitePreviewSheet({ code, preview, onClose }: InvitePreviewSheetProps) {
  const router = useRouter();
  const acceptInvite = useAcceptInvite();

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
      <FormatCard
        format={preview.format}
        title={formats[preview.format].label}
        description={preview.summary}
      />
      <View style={styles.facts}>
        {listFacts(preview).map((fact) => (
          <View key={fact.icon} style={styles.fact}>
            <Icon name={fact.icon} size={20} color="textSecondary" />
            <AppText variant="bodyLarge" style={styles.factLabel}>
              {fact.label}
            </AppText>
          </View>
        ))}
      </View>
      {preview.format === 'box' && preview.status !== 'setup' && !preview.refusalMessage && (
        <Banner tone="warning" message="The grid is locked, so you can only watch." />
      )}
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
  factLabel: { flex: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { gap: spacing.sm, padding: spacing.xs },
});
