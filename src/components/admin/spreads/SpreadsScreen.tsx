import { useState } from 'react';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { NoGamesState } from '@/components/pool/NoGamesState';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useToast } from '@/components/ui/Toast';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useAdminGames } from '@/hooks/admin/useAdminGames';
import { useSpreadDrafts } from '@/hooks/admin/useSpreadDrafts';
import { usePoolSelection } from '@/hooks/pools/usePoolSelection';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { getErrorMessage } from '@/services/api/errors';
import type { AdminGame } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';
import { formatMatchup, isGameOpen } from '@/utils/picks/games';

import { AdminScreen } from '../AdminScreen';
import { GameCards } from '../GameCards';
import { LockedSpreadCard } from './LockedSpreadCard';
import { SpreadCard } from './SpreadCard';

export function SpreadsScreen() {
  const pool = useAdminPool();
  const toast = useToast();
  const refreshPool = useRefreshPool(pool.id);
  const { week, selectWeek } = usePoolSelection(pool);
  const gamesQuery = useAdminGames(pool.id, week);
  const drafts = useSpreadDrafts(pool.id, gamesQuery.data);
  const [validityById, setValidityById] = useState<Record<string, boolean>>({});

  const invalidGame = gamesQuery.data?.find(
    (game) => isGameOpen(game) && validityById[game.id] === false,
  );
  const invalidMessage = invalidGame && `Check the spread for ${formatMatchup(invalidGame)}.`;
  const hasChanges = drafts.changeCount > 0;

  function handleSelectWeek(newWeek: number) {
    if (invalidMessage) toast.showError(invalidMessage);
    else selectWeek(newWeek);
  }

  function renderGame(game: AdminGame) {
    const hasFeed = pool.leagueId !== null;
    if (!isGameOpen(game)) return <LockedSpreadCard game={game} hasFeed={hasFeed} />;
    return (
      <SpreadCard
        game={game}
        draft={drafts.getDraft(game)}
        hasFeed={hasFeed}
        onChange={(draft) => drafts.setDraft(game, draft)}
        onValidityChange={(isValid) =>
          setValidityById((current) => ({ ...current, [game.id]: isValid }))
        }
      />
    );
  }

  const footer = (hasChanges || drafts.error) && (
    <>
      {drafts.error && (
        <Banner
          tone="error"
          title="Not saved"
          message={getErrorMessage(drafts.error)}
          onDismiss={drafts.dismissError}
        />
      )}
      <FieldError message={invalidMessage} />
      {hasChanges && (
        <Button
          label={`Save ${pluralize(drafts.changeCount, 'change')}`}
          isLoading={drafts.isSaving}
          isDisabled={invalidGame !== undefined}
          onPress={drafts.saveChanges}
        />
      )}
    </>
  );

  return (
    <AdminScreen
      title="Spreads"
      subtitle={pool.name}
      toolbar={
        week !== null && (
          <WeekSelector weeks={pool.weeks} selectedWeek={week} onSelect={handleSelectWeek} />
        )
      }
      footer={footer}
      onRefresh={refreshPool}
    >
      {!pool.usesSpread && <Banner message="This pool isn’t scored against the spread." />}
      {pool.usesSpread && gamesQuery.data?.some(isGameOpen) && (
        <AppText variant="caption" color="textSecondary">
          Tap the favorite and set the points. When you save, members with a pick on a changed game
          are notified.
        </AppText>
      )}
      {week === null ? (
        <NoGamesState pool={pool} />
      ) : (
        <GameCards gamesQuery={gamesQuery} renderGame={renderGame} />
      )}
      <DiscardGuard hasUnsavedChanges={hasChanges} />
    </AdminScreen>
  );
}
