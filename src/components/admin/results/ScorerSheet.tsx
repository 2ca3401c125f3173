import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useRosters } from '@/hooks/picks/useRosters';
import { MAX_SCORER_NAME_LENGTH, SIDES, type Scorer } from '@/schemas/result';
import { buildTextSchema } from '@/schemas/text';
import type { AdminGame } from '@/services/api/models';
import { buildPlayerIndex, searchPlayers } from '@/utils/picks/playerSearch';
import type { Roster } from '@/utils/picks/types';

const MAX_ROW_COUNT = 6;

const nameSchema = buildTextSchema(MAX_SCORER_NAME_LENGTH);

type ScorerSheetProps = {
  poolId: string;
  game: AdminGame;
  /** An unmatched scorer, whose last name starts the search. */
  replacedScorer?: Scorer;
  onSelect: (scorer: Scorer) => void;
  onClose: () => void;
};

export function ScorerSheet({ poolId, game, replacedScorer, onSelect, onClose }: ScorerSheetProps) {
  const rostersQuery = useRosters(poolId);
  const [text, setText] = useState(replacedScorer?.playerName.split(' ').at(-1) ?? '');
  const { data: typedName, error: nameError } = nameSchema.safeParse(text);

  function findPlayers(rosters: Roster[] = []) {
    const items = searchPlayers(buildPlayerIndex([game], rosters), { text });
    return items.filter((item) => item.type === 'player');
  }

  function selectTypedName(team: string, playerName: string) {
    const isOnRoster = findPlayers(rostersQuery.data).some(
      (player) =>
        player.team.abbreviation === team && player.name.toLowerCase() === playerName.toLowerCase(),
    );
    onSelect({ team, playerName, isUnmatched: !isOnRoster });
  }

  function renderPlayers(rosters: Roster[]) {
    const players = findPlayers(rosters);
    return (
      <View>
        {players.slice(0, MAX_ROW_COUNT).map(({ key, team, name, position }) => (
          <ListRow
            key={key}
            leading={<TeamBadge team={team} size={34} />}
            title={name}
            subtitle={[position, team.nickname].filter(Boolean).join(' · ')}
            trailing={<Icon name="add-circle-outline" color="textSecondary" />}
            onPress={() =>
              onSelect({ team: team.abbreviation, playerName: name, isUnmatched: false })
            }
          />
        ))}
        {(players.length === 0 || players.length > MAX_ROW_COUNT) && (
          <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
            {players.length === 0
              ? 'No one on either roster matches. Type the full name to add it anyway.'
              : `Search to find the other ${players.length - MAX_ROW_COUNT}.`}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={replacedScorer ? `Who is ${replacedScorer.playerName}?` : 'Add scorer'}
    >
      <SearchField label="Search or type a name" value={text} onChangeText={setText} />
      <FieldError message={nameError?.issues[0]?.message} />
      <QueryView query={rostersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {renderPlayers}
      </QueryView>
      {typedName
        ? SIDES.map((side) => (
            <Button
              key={side}
              label={`Add “${typedName}” for ${game[side].nickname}`}
              variant="outlined"
              isCompact
              onPress={() => selectTypedName(game[side].abbreviation, typedName)}
            />
          ))
        : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.md } });
