import { screen } from 'expo-router/testing-library';

import type { AdminGame, Pool } from '@/services/api/models';

import { buildAdminGame } from '../fixtures/adminGames';
import { buildTeam, getTimeInHours } from '../fixtures/games';
import { enterText, pressButton, pressControl } from '../support/controls';
import { createResultServer, renderAdminRoute } from '../support/results';

const GAME_ID = 'game-1-KC-BUF';
const FINAL = { status: 'final', awayScore: 14, homeScore: 17 } as const;

async function renderEditor(fields: Partial<AdminGame> = {}, poolFields: Partial<Pool> = {}) {
  const started = { kickoff: getTimeInHours(-4), isLocked: true };
  const games = [
    buildAdminGame({ ...started, ...fields }),
    buildAdminGame({ ...started, awayTeam: 'PHI', homeTeam: 'DAL' }),
  ];
  const server = createResultServer(games, poolFields);
  await renderAdminRoute('results', server);
  await pressButton('Chiefs');
  const listSentResults = (resource = 'results') =>
    server.getRequests('put', `/pools/pool-1/${resource}/${GAME_ID}`).map(({ body }) => body);
  return { server, listSentResults };
}

async function enterFinal() {
  await enterText('Chiefs score', '14');
  await enterText('Bills score', '17');
}

it('opens the game that a link names', async () => {
  const server = createResultServer([buildAdminGame({ week: 2 })]);
  await renderAdminRoute('results?week=2&gameId=game-2-KC-BUF', server);
  expect(screen.getByText('Week 2 · Game 1 of 1')).toBeOnTheScreen();
});

it('marks a saved result as an override, beside the feed’s', async () => {
  await renderEditor();
  await enterFinal();
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Chiefs' })).toHaveTextContent(
    /14.*17FinalOverride.*Feed: Scheduled · Updated 2 h ago/,
  );
});

it('saves and opens the next game with empty scores', async () => {
  const { listSentResults } = await renderEditor();
  await enterFinal();
  await pressButton('Save and next game');
  expect(listSentResults()).toEqual([FINAL]);
  expect(screen.getByLabelText('Eagles score')).toHaveDisplayValue('');
});

it('skips an untouched game without overriding it', async () => {
  const { listSentResults } = await renderEditor(FINAL);
  await pressButton('Next game');
  expect(listSentResults()).toEqual([]);
  expect(screen.getByLabelText('Eagles score')).toBeOnTheScreen();
});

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

it('refuses a final with one score', async () => {
  await renderEditor();
  await enterText('Chiefs score', '14');
  await pressButton('Save');
  expect(screen.getByText('A final needs both scores.')).toBeOnTheScreen();
});

it('asks before saving a result for a game that has not kicked off', async () => {
  const { listSentResults } = await renderEditor({ kickoff: getTimeInHours(3), isLocked: false });
  await enterFinal();
  expect(screen.getByText(/locks its picks now and reveals them/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(listSentResults()).toEqual([]);
  await pressButton('Save anyway');
  expect(listSentResults()).toEqual([FINAL]);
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

it('applies a result to the commissioner’s other pools', async () => {
  const otherPools = [{ id: 'pool-2', name: 'Family', format: 'survivor' as const }];
  const { listSentResults } = await renderEditor({ otherPools });
  await enterFinal();
  await pressControl('switch', 'Apply to 1 other pool');
  await pressButton('Save');
  expect(listSentResults('shared-results')).toEqual([FINAL]);
  expect(screen.getByText('KC @ BUF saved in 2 pools')).toBeOnTheScreen();
});

it('clears an override', async () => {
  await renderEditor({ ...FINAL, isResultOverridden: true });
  await pressButton('Clear override');
  await pressButton('Clear');
  expect(screen.getByRole('button', { name: 'Chiefs' })).not.toHaveTextContent(/Override/);
});

it('keeps the scores when the save fails', async () => {
  const { server } = await renderEditor();
  await enterFinal();
  server.isReachable = false;
  await pressButton('Save');
  expect(screen.getByText(/Can’t reach Hashmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bills score')).toHaveDisplayValue('17');
});

it('asks before discarding typed scores', async () => {
  await renderEditor();
  await enterFinal();
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
