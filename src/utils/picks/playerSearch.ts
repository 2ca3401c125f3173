import type { PoolGame } from '@/services/api/models';

import { isGameOpen } from './games';
import { getSlotKey } from './selections';
import type { Roster, Team } from './types';

/** The positions that score most touchdowns, in the order that they are listed. */
const SCORING_POSITIONS = ['RB', 'WR', 'TE', 'QB'];

export type PlayerItem = {
  type: 'player';
  key: string;
  game: PoolGame;
  team: Team;
  name: string;
  position: string | null;
  searchText: string;
};

export type PlayerListItem = PlayerItem | { type: 'game'; key: string; game: PoolGame };

type PlayerIndex = { game: PoolGame; players: PlayerItem[] }[];

/** Ignores case, accents and punctuation, so that "dj" finds "D.J.". */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.,'’]/g, '')
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean);
}

function getPositionRank({ position }: PlayerItem): number {
  const index = SCORING_POSITIONS.indexOf(position ?? '');
  return index === -1 ? SCORING_POSITIONS.length : index;
}

/** Lists the players of each game, open games first. */
export function buildPlayerIndex(games: PoolGame[], rosters: Roster[]): PlayerIndex {
  const playersByTeam = new Map(rosters.map(({ team, players }) => [team.abbreviation, players]));

  function listPlayers(game: PoolGame, team: Team): PlayerItem[] {
    return (playersByTeam.get(team.abbreviation) ?? []).map(({ name, position }) => {
      // Both forms, so that "jamarr" and "ja marr" find "Ja'Marr".
      const names = `${name} ${name.replace(/[.'’]/g, ' ')}`;
      const words = splitWords(`${names} ${team.name} ${team.abbreviation} ${position ?? ''}`);
      const key = getSlotKey({ gameId: game.id, team: team.abbreviation, playerName: name });
      return { type: 'player', key, game, team, name, position, searchText: ` ${words.join(' ')}` };
    });
  }

  return [...games.filter(isGameOpen), ...games.filter((game) => !isGameOpen(game))].map((game) => {
    const players = [...listPlayers(game, game.away), ...listPlayers(game, game.home)];
    players.sort((first, second) => getPositionRank(first) - getPositionRank(second));
    return { game, players };
  });
}

/** Returns the scoring positions that occur in `index`. A private roster may have none. */
export function listPositions(index: PlayerIndex): string[] {
  const positions = new Set(
    index.flatMap(({ players }) => players.map(({ position }) => position)),
  );
  return SCORING_POSITIONS.filter((position) => positions.has(position));
}

/** Returns, under their games, the players for whom each word of `text` begins one of theirs. */
export function searchPlayers(
  index: PlayerIndex,
  { text, position }: { text: string; position?: string },
): PlayerListItem[] {
  const prefixes = splitWords(text).map((word) => ` ${word}`);
  return index.flatMap(({ game, players }): PlayerListItem[] => {
    const matches = players.filter(
      (player) =>
        (!position || player.position === position) &&
        prefixes.every((prefix) => player.searchText.includes(prefix)),
    );
    return matches.length > 0 ? [{ type: 'game', key: game.id, game }, ...matches] : [];
  });
}
