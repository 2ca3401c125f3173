import { buildPlayerIndex, searchPlayers } from '@/utils/picks/playerSearch';

import { buildWeek } from './weekFixtures';
import { buildTeam } from '../fixtures/games';

const rosters = [
  {
    team: buildTeam('KC'),
    players: [
      { name: 'André Royce-Bell', position: 'K' },
      { name: 'D.J. Moore', position: 'WR' },
    ],
  },
  { team: buildTeam('PHI'), players: [{ name: 'Sam Moore', position: 'RB' }] },
  { team: buildTeam('NYJ'), players: [{ name: 'Bye Moore', position: 'RB' }] },
];

function listNames(query: { text: string; position?: string }, games = buildWeek()): string[] {
  const items = searchPlayers(buildPlayerIndex(games, rosters), query);
  return items.flatMap((item) => (item.type === 'player' ? item.name : []));
}

it.each([
  ['dj', ['D.J. Moore']],
  ['d j', ['D.J. Moore']],
  ['ANDRE', ['André Royce-Bell']],
  ['bell', ['André Royce-Bell']],
  ['eagles', ['Sam Moore']],
  ['kc wr', ['D.J. Moore']],
  ['moore', ['D.J. Moore', 'Sam Moore']],
  ['(*', []],
])('finds the players that match "%s"', (text, expectedNames) => {
  expect(listNames({ text })).toEqual(expectedNames);
});

it('filters by position', () => {
  expect(listNames({ text: '', position: 'RB' })).toEqual(['Sam Moore']);
});

it('lists open games first, and scoring positions first within a game', () => {
  const games = buildWeek().map((game) => ({ ...game, isLocked: game.awayTeam === 'KC' }));
  expect(listNames({ text: '' }, games)).toEqual(['Sam Moore', 'D.J. Moore', 'André Royce-Bell']);
});
