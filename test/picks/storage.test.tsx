import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { recordEdit, restorePendingPicks } from '@/store/pendingPicks';

import { listSavedTeams, pressTeams, renderPicks } from './support';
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

it('leaves the stored picks in place when they cannot be read', async () => {
  const storedValue = JSON.stringify({ state: { edits: [EDIT], rejections: [] }, version: 1 });
  await AsyncStorage.setItem('hashmark.user.pendingPicks', storedValue);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));

  await restorePendingPicks();

  expect(await AsyncStorage.getItem('hashmark.user.pendingPicks')).toBe(storedValue);
});

it('keeps the stored picks when a pick is made after a failed read', async () => {
  const storedValue = JSON.stringify({ state: { edits: [EDIT], rejections: [] }, version: 1 });
  await AsyncStorage.setItem('hashmark.user.pendingPicks', storedValue);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
  await restorePendingPicks();

  await recordEdit({ ...EDIT, target: { ...TARGET, week: 2 } });

  const { state } = JSON.parse(await AsyncStorage.getItem('hashmark.user.pendingPicks'));
  expect(state.edits.map(({ target }) => target.week)).toEqual([1, 2]);
});

it('warns when a pick cannot be written to storage', async () => {
  await renderPicks();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await pressTeams('Chiefs');

  expect(screen.getByText(/^Your phone couldn’t store this pick/)).toBeOnTheScreen();
});
