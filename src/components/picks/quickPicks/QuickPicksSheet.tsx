import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { usePicks } from '@/hooks/picks/usePicks';
import type { Pool } from '@/services/api/models';
import { useGameOrder } from '@/store/gameOrders';
import { pluralize } from '@/utils/formatText';
import {
  canFillGames,
  fillEmptyGames,
  listEmptyGames,
  type FillTeamField,
} from '@/utils/picks/quickPicks';
import { getWeekLabel } from '@/utils/weeks';

import { CopyPicksSheet } from './CopyPicksSheet';

const FILL_OPTIONS = [
  { field: 'favoriteTeam', icon: 'star-outline', title: 'Fill with favorites' },
  { field: 'homeTeam', icon: 'home-outline', title: 'Fill with home teams' },
] as const;

type QuickPicksSheetProps = { pool: Pool; canCopy: boolean; onClose: () => void };

export function QuickPicksSheet({ pool, canCopy, onClose }: QuickPicksSheetProps) {
  const { target, games, changePicks } = usePickEditor();
  const { format } = target;
  const toast = useToast();
  const picks = usePicks();
  const preferredOrder = useGameOrder(target);
  const [isCopying, setIsCopying] = useState(false);
  const emptyGameCount = listEmptyGames(games, picks).length;
  const emptyGamesText = pluralize(emptyGameCount, 'empty game');

  function fillGames(field: FillTeamField) {
    const options = { games, format, field, preferredOrder };
    if (!changePicks((selections) => fillEmptyGames(selections, options))) return;
    toast.showSuccess(`Filled ${emptyGamesText}`);
    onClose();
  }

  if (isCopying) return <CopyPicksSheet pool={pool} source={target} onClose={onClose} />;
  return (
    <Sheet isOpen title="Quick picks" subtitle={getWeekLabel(pool, target.week)} onClose={onClose}>
      <View>
        {canFillGames(format) &&
          FILL_OPTIONS.map(({ field, ...rowProps }) => (
            <ListRow
              key={field}
              {...rowProps}
              subtitle={
                emptyGameCount > 0
                  ? `${emptyGamesText}. Picks already made stay.`
                  : 'Every open game has a pick'
              }
              onPress={emptyGameCount > 0 ? () => fillGames(field) : undefined}
            />
          ))}
        {canCopy && (
          <ListRow
            icon="copy-outline"
            title="Copy to another entry"
            subtitle={
              picks.length > 0
                ? `Use ${picks.length === 1 ? 'this pick' : 'these picks'} in this pool or another`
                : 'Make a pick first'
            }
            onPress={picks.length > 0 ? () => setIsCopying(true) : undefined}
          />
        )}
      </View>
    </Sheet>
  );
}
