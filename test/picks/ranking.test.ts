import {
  dropRow,
  parseTypedWeights,
  rankGames,
  sumPossiblePoints,
  type RankedGame,
} from '@/utils/picks/confidence';

import { buildRanking, buildTeamPick, buildWeek, getGameId } from './weekFixtures';

function buildWeekWithFirstGame(fields: object) {
  return buildWeek().map((game, index) => (index === 0 ? { ...game, ...fields } : game));
}

function listWeights(rows: RankedGame[]): string[] {
  return rows.map(({ game, weight }) => `${game.awayTeam} ${weight}`);
}

const picks = buildRanking({ PHI: 4, KC: 3, SF: 2, MIN: 1 });

it('gives unpicked games the highest free weights in kickoff order', () => {
  const rows = rankGames(buildWeek(), buildRanking({ MIN: 3 }));
  expect(listWeights(rows)).toEqual(['KC 4', 'MIN 3', 'PHI 2', 'SF 1']);
});

it('keeps the order into which unpicked games were dragged', () => {
  const rows = rankGames(buildWeek(), [], [getGameId('MIN')]);
  expect(listWeights(rows)).toEqual(['MIN 4', 'KC 3', 'PHI 2', 'SF 1']);
});

it.each([{ isLocked: true }, { status: 'postponed' }])(
  'gives no weight to an unpicked game with %o',
  (fields) => {
    const rows = rankGames(buildWeekWithFirstGame(fields), []);
    expect(listWeights(rows)).toEqual(['PHI 4', 'SF 3', 'MIN 2', 'KC null']);
  },
);

it('pins a locked row when another is dragged up past it', () => {
  const rows = rankGames(buildWeekWithFirstGame({ isLocked: true }), picks);
  expect(listWeights(dropRow(rows, 3, 0))).toEqual(['MIN 4', 'KC 3', 'PHI 2', 'SF 1']);
});

it('pins a locked row when another is dragged down past it', () => {
  const rows = rankGames(buildWeekWithFirstGame({ isLocked: true }), picks);
  expect(listWeights(dropRow(rows, 0, 2))).toEqual(['SF 4', 'KC 3', 'PHI 2', 'MIN 1']);
});

it('leaves a postponed game out of the points possible', () => {
  const rows = rankGames(buildWeekWithFirstGame({ status: 'postponed' }), picks);
  expect(sumPossiblePoints(rows, picks)).toBe(7);
});

it('leaves a lost pick out of the points possible', () => {
  const lostPicks = [buildTeamPick('KC', { confidence: 4, points: 0, outcome: 'loss' })];
  expect(sumPossiblePoints(rankGames(buildWeek(), lostPicks), lostPicks)).toBe(6);
});

it.each(['5', '0', '', '1.5'])('refuses the typed weight "%s" in a 4-game week', (text) => {
  const { errors } = parseTypedWeights(rankGames(buildWeek(), picks), { [getGameId('SF')]: text });
  expect([...errors.values()]).toEqual(['Enter a whole number from 1 to 4.']);
});

it("refuses a typed weight that is a locked pick's", () => {
  const rows = rankGames(buildWeekWithFirstGame({ isLocked: true }), picks);
  const { errors } = parseTypedWeights(rows, { [getGameId('SF')]: '3' });
  expect(errors.get(getGameId('SF'))).toBe(
    'Chiefs @ Bills also has weight 3. Use each weight once.',
  );
});
