import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useResultForm } from '@/hooks/admin/useResultForm';
import { isPlayed } from '@/schemas/result';
import type { AdminGame } from '@/services/api/models';
import { describeEarlyResult } from '@/utils/admin/resultText';
import { pluralize } from '@/utils/formatText';
import { formatMatchup } from '@/utils/picks/games';

import { AdminScreen } from '../AdminScreen';
import { ClearResultButton } from './ClearResultButton';
import { FeedStatus } from './FeedStatus';
import { ResultActions } from './ResultActions';
import { ResultDetails } from './ResultDetails';
import { ScoreFields } from './ScoreFields';
import { StatusField } from './StatusField';

const EARLY_TITLE = 'This game hasn’t kicked off';
const SHARED_EARLY_NOTE = ' It also locks, and can reveal, picks in your other pools.';

const STATUS_NOTES = {
  scheduled: 'The game counts as not played yet.',
  postponed: 'A postponed game scores nothing and takes no new picks.',
  cancelled: 'A cancelled game scores nothing and takes no new picks.',
};

type ResultFormProps = {
  game: AdminGame;
  subtitle: string;
  nextGame?: AdminGame;
  isShared: boolean;
  onSharedChange: (isShared: boolean) => void;
};

export function ResultForm({
  game,
  subtitle,
  nextGame,
  isShared,
  onSharedChange,
}: ResultFormProps) {
  const pool = useAdminPool();
  const editor = useResultForm(pool, game, isShared);
  const { status } = editor;
  const earlyWarning = describeEarlyResult(pool, game) + (isShared ? SHARED_EARLY_NOTE : '');

  return (
    <FormProvider {...editor.form}>
      <AdminScreen
        title={formatMatchup(game)}
        subtitle={subtitle}
        footer={<ResultActions editor={editor} nextGame={nextGame} />}
      >
        <StatusField />
        {isPlayed(status) ? <ScoreFields game={game} /> : <Banner message={STATUS_NOTES[status]} />}
        {pool.leagueId !== null && (
          <View>
            <FeedStatus game={game} />
            <AppText variant="caption" color="textSecondary">
              A result that you save overrides the feed’s until you clear it.
            </AppText>
          </View>
        )}
        {editor.isEarly && <Banner tone="warning" title={EARLY_TITLE} message={earlyWarning} />}
        {isPlayed(status) && <ResultDetails pool={pool} game={game} />}
        {game.otherPools.length > 0 && (
          <SwitchRow
            title={`Apply to ${pluralize(game.otherPools.length, 'other pool')}`}
            subtitle={game.otherPools.map(({ name }) => name).join(', ')}
            value={isShared}
            onChange={onSharedChange}
          />
        )}
        {game.isResultOverridden && (
          <ClearResultButton
            pool={pool}
            game={game}
            isShared={isShared}
            onCleared={() => editor.leaveEditor({})}
          />
        )}
        <ConfirmSheet
          isOpen={editor.isConfirming}
          onClose={editor.cancelConfirmation}
          onConfirm={editor.confirmResult}
          title={EARLY_TITLE}
          consequence={earlyWarning}
          confirmLabel="Save anyway"
        />
        <DiscardGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
      </AdminScreen>
    </FormProvider>
  );
}
