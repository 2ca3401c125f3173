import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { listSavedTeams, renderPicks } from './support';
import { advanceTime } from '../support/renderApp';

// What release 1.0.0 stores. Every later release must open it, so it is never edited.
const TARGET = {
  poolId: 'pool-1',
  entryId: 'entry-1',
  week: 1,
  format: 'pickem',
  poolName: 'Pool',
};
const COLORS = { primaryColor: '#000000', secondaryColor: '#ffffff' };
const GAME = {
  id: 'game-1-KC-BUF',
  away: { abbreviation: 'KC', name: 'Kansas City Chiefs', nickname: 'Chiefs', ...COLORS },
  home: { abbreviation: 'BUF', name: 'Buffalo Bills', nickname: 'Bills', ...COLORS },
  lockTime: '2030-09-08T17:00:00Z',
};
const SELECTION = { gameId: GAME.id, team: 'KC', confidence: null, margin: null, playerName: null };
const EDIT = { target: TARGET, selections: [SELECTION], games: [GAME], hasFailed: true };
const REJECTION = {
  target: TARGET,
  game: GAME,
  selection: SELECTION,
  isRemoval: false,
  reason: 'Picks are locked',
};

async function launchWithStoredState(state: object, { version = 1, route = '/profile' } = {}) {
  await AsyncStorage.setItem('hashmark.user.pendingPicks', JSON.stringify({ state, version }));
  return renderPicks({ route });
}

it.each([1, 2])('sends a pending pick stored as version %i', async (version) => {
  const { server } = await launchWithStoredState({ edits: [EDIT], rejections: [] }, { version });

  expect(listSavedTeams(server)).toEqual(['KC']);
});

it('lists a rejected pick stored as version 1', async () => {
  await launchWithStoredState({ edits: [], rejections: [REJECTION] }, { route: '/' });

  expect(screen.getByText('Chiefs @ Bills: Chiefs')).toBeOnTheScreen();
});

it('persists a pick set that was saved while no screen showed it', async () => {
  await launchWithStoredState({ edits: [EDIT], rejections: [] });
  await advanceTime(2000);

  expect(await AsyncStorage.getItem('hashmark.user.queries.user-1')).toContain('"team":"KC"');
});
