import type { ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import type { SchedulePlayer } from '@/hooks/schedule/useSchedulePlayers';

import { buildGame } from '../../fixtures/games';
import type { FakeServerCore } from '../core';
import { buildPage } from './pools';

function buildPrivateTeam(name: string) {
  const abbreviation = name.slice(0, 3).toUpperCase();
  return { abbreviation, name, nickname: name, primaryColor: '#194476', secondaryColor: '#9d78e2' };
}

function buildGameFields({ awayTeam, homeTeam, ...fields }) {
  const [away, home] = [buildPrivateTeam(awayTeam), buildPrivateTeam(homeTeam)];
  return { away, home, awayTeam: away.abbreviation, homeTeam: home.abbreviation, ...fields };
}

/** One private schedule, shared by every pool. */
export function installScheduleRoutes(server: FakeServerCore) {
  const games = new Map<string, ScheduleGame>();
  const players = new Map<string, SchedulePlayer>();

  function addGame({
    awayTeam = 'Wildcats',
    homeTeam = 'Tigers',
    ...fields
  }: Partial<ScheduleGame> = {}) {
    const values = buildGameFields({ awayTeam, homeTeam, ...fields });
    const game = { deletionRefusal: null, ...buildGame(values) };
    games.set(game.id, game);
    return game;
  }

  function savePlayer({ name, team = 'Tigers', position = 'RB' }, id = `player-${name}`) {
    players.set(id, { id, name, position, team: buildPrivateTeam(team) });
    return players.get(id);
  }

  server.on('get', '/pools/{poolId}/schedule', () => {
    const weeks = [...new Set([...games.values()].map((game) => game.week))].sort();
    return {
      weeks: weeks.map((week) => ({ week, label: `Week ${week}` })),
      currentWeek: weeks[0] ?? null,
      teams: [...games.values()].flatMap((game) => [game.away, game.home]),
      canAddGames: true,
    };
  });
  server.on('get', '/pools/{poolId}/schedule/games', ({ query }) =>
    buildPage([...games.values()].filter((game) => game.week === query.week)),
  );
  server.on('post', '/pools/{poolId}/games', ({ body }) => addGame(body));
  server.on('patch', '/pools/{poolId}/games/{gameId}', ({ path, body }) =>
    Object.assign(games.get(path.gameId!)!, buildGameFields(body)),
  );
  server.on('delete', '/pools/{poolId}/games/{gameId}', ({ path }) => {
    games.delete(path.gameId!);
  });
  server.on('put', '/pools/{poolId}/teams/{abbreviation}', ({ path, body }) => {
    const teams = [...games.values()].flatMap((game) => [game.away, game.home]);
    const team = teams.find(({ abbreviation }) => abbreviation === path.abbreviation)!;
    return Object.assign(team, body, { nickname: body.name });
  });

  server.on('get', '/pools/{poolId}/players', ({ query }) =>
    buildPage([...players.values()].filter(({ name }) => name.includes(`${query.search}`))),
  );
  server.on('post', '/pools/{poolId}/players', ({ body }) => savePlayer(body));
  server.on('put', '/pools/{poolId}/players/{playerId}', ({ path, body }) =>
    savePlayer(body, decodeURIComponent(path.playerId!)),
  );
  server.on('delete', '/pools/{poolId}/players/{playerId}', ({ path }) => {
    players.delete(decodeURIComponent(path.playerId!));
  });

  return { addGame, addPlayer: (name: string) => savePlayer({ name }) };
}
