import { act, screen } from 'expo-router/testing-library';

import { findChangedSettings, getPoolSettings } from '@/schemas/poolSettings';
import type { Pool } from '@/services/api/models';

import type { FakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { buildPage } from '../fakeServer/routes/pools';
import { buildGame } from '../fixtures/games';
import { buildLeague, buildPool } from '../fixtures/pools';
import { enterText, pressButton, pressControl } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';
import { advanceTime } from '../support/renderApp';

function openSettings(fields: Partial<Pool> = {}) {
  return openPoolRoute('admin/settings', {
    pool: fields,
    arrange: (server, pool) => {
      server.on('get', '/leagues', () => buildPage([]));
      server.on('patch', '/pools/{poolId}', ({ body }) => {
        if (body.format && !body.isConfirmed) {
          return createErrorResponse(409, 'confirmation_required', '9 picks will be deleted.');
        }
        return Object.assign(pool, body);
      });
    },
  });
}

function listUpdates(server: FakeServer) {
  return server.getRequests('patch', '/pools/pool-1').map(({ body }) => body);
}

it('sends only what changed, then has nothing to save', async () => {
  const { server } = await openSettings();
  await enterText('Pool name', ' Fourth Floor ');
  await pressButton('Save changes');
  expect(listUpdates(server)).toEqual([{ name: 'Fourth Floor', isConfirmed: false }]);
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('states what a format change deletes, and saves once confirmed', async () => {
  const { server, pool } = await openSettings();
  await pressButton(/Pick the winner of every game/);
  await pressControl('radio', /Survivor/);
  await pressButton('Save changes');
  expect(screen.getByText('9 picks will be deleted. This can’t be undone.')).toBeOnTheScreen();
  expect(pool.format).toBe('pickem');

  await pressButton('Save anyway');
  expect(listUpdates(server).at(-1)).toEqual({ format: 'survivor', isConfirmed: true });
});

it('refuses an empty name without a request', async () => {
  const { server } = await openSettings();
  await enterText('Pool name', ' ');
  await pressButton('Save changes');
  expect(screen.getByText('Name your pool.')).toBeOnTheScreen();
  expect(listUpdates(server)).toEqual([]);
});

it('keeps the typed note when saving fails', async () => {
  const { server } = await openSettings();
  await enterText('Note to members', 'Be nice');
  server.isReachable = false;
  await pressButton('Save changes');
  expect(screen.getByText(/Can’t reach Hashmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note to members')).toHaveDisplayValue('Be nice');
});

it('shows and explains the frozen rules', async () => {
  await openSettings({ areSettingsFrozen: true });
  expect(screen.getByText('Rules locked since week 1')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Against the spread' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Never' })).toBeEnabled();
});

it('keeps the note but not the rule edits when the pool starts during an edit', async () => {
  const { server, services, pool } = await openSettings();
  await enterText('Note to members', 'Be nice');
  await pressControl('radio', 'At the week’s first kickoff');
  pool.areSettingsFrozen = true;
  act(() => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
  await advanceTime(2000);
  await pressButton('Save changes');
  expect(listUpdates(server)).toEqual([{ note: 'Be nice', isConfirmed: false }]);
});

it('warns before revealing picks that have not locked', async () => {
  await openSettings();
  await pressControl('radio', 'Always');
  expect(screen.getByText(/members see every pick already made/)).toBeOnTheScreen();
});

it('asks before leaving with unsaved changes', async () => {
  await openSettings();
  await enterText('Note to members', 'Be nice');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(screen).toHavePathname('/pools/pool-1/admin/settings');
});

it('keeps a Box pool’s game when it is not the first of its week', async () => {
  const boxGame = buildGame({ awayTeam: 'SF', homeTeam: 'SEA' });
  await openPoolRoute('admin/settings', {
    pool: { format: 'box', boxGame, boxGameId: boxGame.id },
    arrange: (server) => server.poolSetup.addLeague(buildLeague(), [buildGame(), boxGame]),
  });
  await pressButton('Change the game');
  expect(await screen.findByRole('radio', { name: /Seahawks/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('leaves out edits to the options of another format', () => {
  const saved = getPoolSettings(buildPool());
  const settings = { ...saved, format: 'margin' as const, hasWeeklyTiebreak: true, boxGameId: 'g' };
  expect(findChangedSettings(saved, settings)).toEqual({ format: 'margin' });
});
