import { screen } from 'expo-router/testing-library';

import type { Schema } from '@/services/api/types';
import { describeChangeLine, listChangeLines, type PickSetChange } from '@/utils/pickHistory';

import { buildPage } from '../fakeServer/routes/pools';
import { openPoolRoute } from '../support/openPoolRoute';

function buildPick(team: string, fields = {}): Schema<'HistoryPickPublic'> {
  const details = { confidence: null, margin: null, playerName: null };
  return { gameId: 'game-1', gameLabel: 'KC @ BUF', team, ...details, ...fields };
}

function buildChange(fields: Partial<PickSetChange>): PickSetChange {
  return {
    id: '1',
    week: 1,
    source: 'member',
    addedPicks: [],
    removedPicks: [],
    oldPrediction: null,
    newPrediction: null,
    savedAt: new Date(2026, 8, 13, 12, 59, 58).toISOString(),
    ...fields,
  };
}

it.each([
  [{ addedPicks: [buildPick('KC', { margin: 7 })] }, ['Picked KC by 7']],
  [{ removedPicks: [buildPick('KC')], addedPicks: [buildPick('BUF')] }, ['Changed KC to BUF']],
  [{ oldPrediction: 0 }, ['Removed 0']],
  [
    {
      removedPicks: [buildPick('KC', { playerName: 'Kelce' })],
      addedPicks: [buildPick('KC', { playerName: 'Rice' })],
    },
    ['Removed Kelce', 'Picked Rice'],
  ],
])('describes change %# as one line per pick', (fields, expectedLines) => {
  expect(listChangeLines(buildChange(fields)).map(describeChangeLine)).toEqual(expectedLines);
});

it.each([
  ['history', 'entry-1'],
  ['history?entryId=entry-9&entryName=Wen', 'entry-9'],
])('shows the time to the second at %s', async (path, entryId) => {
  const { server } = await openPoolRoute(path, {
    arrange: (fakeServer) =>
      fakeServer.on('get', '/entries/{entryId}/pick-history', () =>
        buildPage([buildChange({ addedPicks: [buildPick('KC')] })]),
      ),
  });
  expect(screen.getByText('12:59:58 PM')).toBeOnTheScreen();
  expect(server.getRequests('get', `/entries/${entryId}/pick-history`)).toHaveLength(1);
});
