import type { AdminGame, Pool } from '@/services/api/models';

import { buildAdminGame } from '../fixtures/adminGames';
import { getTimeInHours } from '../fixtures/games';
import { enterText, pressButton } from '../support/controls';
import { createResultServer, renderAdminRoute } from '../support/results';

const GAME_ID = 'game-1-KC-BUF';
export const FINAL = { status: 'final', awayScore: 14, homeScore: 17 } as const;

export async function renderEditor(
  fields: Partial<AdminGame> = {},
  poolFields: Partial<Pool> = {},
) {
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

export async function enterFinal() {
  await enterText('Chiefs score', '14');
  await enterText('Bills score', '17');
}
