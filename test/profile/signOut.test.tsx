import { act, screen } from 'expo-router/testing-library';

import { recordEdit, usePendingPicksStore } from '@/store/pendingPicks';

import { buildGame } from '../fixtures/games';
import { pressButton } from '../support/controls';
import { renderApp, setOnline } from '../support/renderApp';

async function signOutWithPendingPick() {
  await renderApp({ route: '/profile' });
  await setOnline(false);
  const game = buildGame();
  await act(() =>
    recordEdit({
      target: { poolId: 'pool-1', entryId: 'entry-1', week: 1, format: 'pickem', poolName: 'Pool' },
      selections: [
        { gameId: game.id, team: game.homeTeam, confidence: null, margin: null, playerName: null },
      ],
      games: [game],
    }),
  );
  await pressButton(/^Sign out/);
}

it('warns before it discards a pending pick', async () => {
  await signOutWithPendingPick();
  expect(screen.getByText('1 pick not saved yet')).toBeOnTheScreen();

  await pressButton('Stay signed in');
  expect(usePendingPicksStore.getState().edits).toHaveLength(1);
});

it('signs out when the user insists', async () => {
  await signOutWithPendingPick();
  await pressButton('Sign out anyway');
  expect(screen).toHavePathname('/sign-in');
});
