import type { ApiClient } from './ApiClient';

export const LEAGUE_SEASON = { leagueId: 'nfl', season: '2030' };
export const PRIVATE_SCHEDULE = { leagueId: null, season: null };

const SEASON_PATH = `/${LEAGUE_SEASON.leagueId}/${LEAGUE_SEASON.season}`;
const MILLISECONDS_PER_HOUR = 3_600_000;

export interface Game {
  id: string;
  externalId: string;
  week: number;
  kickoff: string;
  awayTeam: string;
  homeTeam: string;
}

export interface GameInput {
  week: number;
  awayTeam: string;
  homeTeam: string;
  hoursUntilKickoff: number;
  homeLine?: number;
}

interface LeagueServer {
  feed: ApiClient;
  getTime: () => Date;
  runJobs: () => Promise<void>;
}

export const DEFAULT_GAMES: GameInput[] = [
  { week: 1, awayTeam: 'KC', homeTeam: 'BUF', homeLine: -3.5, hoursUntilKickoff: 72 },
  { week: 1, awayTeam: 'PHI', homeTeam: 'DAL', homeLine: 3, hoursUntilKickoff: 96 },
  { week: 1, awayTeam: 'SF', homeTeam: 'SEA', homeLine: 1.5, hoursUntilKickoff: 99 },
  { week: 1, awayTeam: 'MIN', homeTeam: 'CHI', homeLine: -7, hoursUntilKickoff: 102 },
  { week: 2, awayTeam: 'BUF', homeTeam: 'PHI', homeLine: -1, hoursUntilKickoff: 240 },
  { week: 2, awayTeam: 'DAL', homeTeam: 'KC', homeLine: -6.5, hoursUntilKickoff: 264 },
  { week: 2, awayTeam: 'SEA', homeTeam: 'MIN', homeLine: -2.5, hoursUntilKickoff: 267 },
  { week: 2, awayTeam: 'CHI', homeTeam: 'SF', homeLine: -4, hoursUntilKickoff: 270 },
];

function formatCsv(rows: object[]): string {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)];
  return lines.map((cells) => cells.join(',')).join('\n');
}

/** A small NFL season, loaded and updated through the feed. */
export class League {
  private games: Game[] = [];

  constructor(private readonly server: LeagueServer) {}

  /** `reader` is any signed-in user: the feed does not return the ids of the games. */
  async importGames(games: GameInput[], reader: ApiClient) {
    const now = this.server.getTime().getTime();
    await this.importFile(
      'games',
      games.map((game) => ({
        external_id: `${game.week}_${game.awayTeam}_${game.homeTeam}`,
        week: game.week,
        kickoff: new Date(now + game.hoursUntilKickoff * MILLISECONDS_PER_HOUR).toISOString(),
        away_team: game.awayTeam,
        home_team: game.homeTeam,
        home_line: game.homeLine,
      })),
    );
    this.games = (await reader.get(`/leagues${SEASON_PATH}/games`)).items;
  }

  /** Returns the game that `team` plays in `week`. */
  getGame(team: string, week = 1): Game {
    const game = this.games.find(
      (item) => item.week === week && [item.awayTeam, item.homeTeam].includes(team),
    );
    if (!game) throw new Error(`The league has no game with team=${team} and week=${week}`);
    return game;
  }

  /** `columns` are those of a games file, such as `status`, `home_q1` or `kickoff`. */
  async updateGame(game: Game, columns: object) {
    const { externalId, week, kickoff, awayTeam, homeTeam } = game;
    const row = {
      external_id: externalId,
      week,
      kickoff,
      away_team: awayTeam,
      home_team: homeTeam,
    };
    await this.importFile('games', [{ ...row, ...columns }]);
  }

  async finishGame(game: Game, score: { awayScore: number; homeScore: number }) {
    const columns = { status: 'final', away_score: score.awayScore, home_score: score.homeScore };
    await this.updateGame(game, columns);
  }

  /** Sends `rows`, keyed by column name, to the feed and waits until every pool is scored. */
  async importFile(kind: 'games' | 'players' | 'touchdowns', rows: object[]) {
    await this.server.feed.uploadCsv(`/feed${SEASON_PATH}/${kind}`, formatCsv(rows));
    await this.server.runJobs();
  }
}
