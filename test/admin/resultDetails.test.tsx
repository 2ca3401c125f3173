import { screen } from 'expo-router/testing-library';

import { findResultProblem } from '@/utils/admin/resultText';

import { enterFinal, FINAL, renderEditor } from './resultEditor';
import { buildAdminGame } from '../fixtures/adminGames';
import { buildTeam } from '../fixtures/games';
import { buildPool } from '../fixtures/pools';
import { enterText, pressButton, pressControl } from '../support/controls';

it('leaves untouched quarter scores to the feed', async () => {
  const fields = { status: 'live' as const, quarterScores: [{ away: 7, home: 0 }] };
  const { listSentResults } = await renderEditor(fields, { format: 'box' });
  await enterFinal();
  await pressControl('radio', 'Final');
  await pressButton('Save');
  expect(listSentResults()).toEqual([FINAL]);
});

it('refuses a falling quarter score', async () => {
  const { listSentResults } = await renderEditor({}, { format: 'box' });
  await enterText('Bills after the 1st quarter', '7');
  await enterText('Bills after the 2nd quarter', '3');
  await pressButton('Save');
  expect(screen.getByText(/can’t fall from 7 to 3/)).toBeOnTheScreen();
  expect(listSentResults()).toEqual([]);
});

it('records a game without touchdowns', async () => {
  const { listSentResults } = await renderEditor(FINAL, { format: 'tdcalls' });
  await pressButton('No touchdowns');
  await pressButton('Save');
  expect(listSentResults()).toEqual([{ ...FINAL, touchdownScorers: [] }]);
});

it('replaces an unmatched scorer with a roster player', async () => {
  const scorers = [{ team: 'KC', playerName: 'S. Ivers' }];
  const { server, listSentResults } = await renderEditor(
    { ...FINAL, touchdownScorers: scorers, unmatchedScorers: scorers },
    { format: 'tdcalls' },
  );
  const players = [{ name: 'Sam Ivers', position: 'TE' }];
  server.picks.rosters.push({ team: buildTeam('KC'), players });
  await pressButton('Choose the player for S. Ivers');
  await pressButton(/Sam Ivers/);
  await pressButton('Save');
  expect(listSentResults()[0].touchdownScorers).toEqual([{ team: 'KC', playerName: 'Sam Ivers' }]);
});

it('flags a typed scorer who is not on the roster', async () => {
  await renderEditor(FINAL, { format: 'tdcalls' });
  await pressButton('Add scorer');
  await enterText('Search or type a name', 'Lee Park');
  await pressButton('Add “Lee Park” for Bills');
  expect(screen.getByText('Not on the roster')).toBeOnTheScreen();
});

it('returns a private schedule’s scorers to not recorded', async () => {
  await renderEditor(FINAL, { format: 'tdcalls', leagueId: null });
  await pressButton('No touchdowns');
  await pressButton('Mark as not recorded');
  expect(screen.getByText(/^Not recorded yet/)).toBeOnTheScreen();
});

it('offers only the details that one of the commissioner’s pools scores by', async () => {
  await renderEditor({ ...FINAL, otherPools: [{ id: 'pool-2', name: 'Squares', format: 'box' }] });
  expect(screen.getByRole('button', { name: 'Quarter scores' })).toHaveTextContent(/For Squares/);
  expect(screen.queryByText('Touchdown scorers')).toBeNull();
});

it('warns while a Box final lacks a quarter', async () => {
  await renderEditor({ ...FINAL, quarterScores: [{ away: 7, home: 0 }] }, { format: 'box' });
  expect(screen.getByText('A quarter has no winner until it has both scores.')).toBeOnTheScreen();
});

it.each([
  [3, false, 'Needs quarter scores'],
  [3, true, undefined],
  [4, false, undefined],
])(
  'flags a Box final of %i quarters (overtime counts: %s) as %s',
  (count, boxIncludesOvertime, expected) => {
    const game = buildAdminGame({
      ...FINAL,
      quarterScores: Array(count).fill({ away: 14, home: 17 }),
    });
    expect(findResultProblem(buildPool({ format: 'box', boxIncludesOvertime }), game)).toBe(
      expected,
    );
  },
);
