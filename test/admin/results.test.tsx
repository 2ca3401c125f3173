import { screen } from 'expo-router/testing-library';

import { enterFinal, FINAL, renderEditor } from './resultEditor';
import { buildAdminGame } from '../fixtures/adminGames';
import { getTimeInHours } from '../fixtures/games';
import { enterText, pressButton, pressControl } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';
import { createResultServer, renderAdminRoute } from '../support/results';

const OTHER_POOLS = [{ id: 'pool-2', name: 'Family', format: 'survivor' as const }];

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

it('asks before sharing an early result that this pool already has', async () => {
  const { feed } = buildAdminGame();
  const early = { ...FINAL, kickoff: getTimeInHours(3), isResultOverridden: true, feed };
  const { listSentResults } = await renderEditor({ ...early, otherPools: OTHER_POOLS });
  await pressControl('switch', 'Apply to 1 other pool');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Save anyway' })).toBeOnTheScreen();
  expect(listSentResults('shared-results')).toEqual([]);
});

it('returns to the edited week when its last final advances the pool', async () => {
  await openPoolRoute('admin/results', {
    arrange: (fakeServer, pool) => {
      const game = buildAdminGame({ kickoff: getTimeInHours(-4), isLocked: true });
      fakeServer.results.games.push(game);
      fakeServer.on('put', '/pools/{poolId}/results/{gameId}', ({ body }) => {
        pool.currentWeek = 2;
        return Object.assign(game, body);
      });
    },
  });
  await pressButton('Chiefs');
  await enterFinal();
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Chiefs' })).toHaveTextContent(/14.*17Final/);
});

it('applies a result to the commissioner’s other pools', async () => {
  const { listSentResults } = await renderEditor({ otherPools: OTHER_POOLS });
  await enterFinal();
  await pressControl('switch', 'Apply to 1 other pool');
  await pressButton('Save');
  expect(listSentResults('shared-results')).toEqual([FINAL]);
  expect(screen.getByText('Chiefs @ Bills saved in 2 pools')).toBeOnTheScreen();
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
