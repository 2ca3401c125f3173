import { z } from 'zod';

import { formats, poolFormats, type PoolFormat } from '@/constants/formats';
import type { LeagueSeason } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';

import {
  defaultPoolRules,
  MAX_POOL_NAME_LENGTH,
  poolRulesSchema,
  selectFormatRules,
} from './poolRules';
import { buildTextSchema } from './text';

export const PRIVATE_SCHEDULE = 'private';

const MAX_TEAM_NAME_LENGTH = 60;

const fieldsSchema = poolRulesSchema.safeExtend({
  format: z.enum(poolFormats),
  /** Empty accepts the suggested name. */
  name: buildTextSchema(MAX_POOL_NAME_LENGTH),
  /** From `getLeagueKey`, or `PRIVATE_SCHEDULE`. */
  leagueKey: z.string(),
  /** A null week is the league's default, which the server applies. */
  startWeek: z.int().nullable(),
  endWeek: z.int().nullable(),
  includesPlayoffs: z.boolean(),
  boxWeek: z.int().nullable(),
  boxGameId: z.string().nullable(),
  awayTeam: z.string().trim(),
  homeTeam: z.string().trim(),
  kickoff: z.date(),
  shouldCreateEntry: z.boolean(),
});

export type NewPool = z.infer<typeof fieldsSchema>;

const teamNameSchema = buildTextSchema(MAX_TEAM_NAME_LENGTH).min(1, 'Enter a team name.');

const leagueGameSchema = z.object({ boxGameId: z.string('Choose the game for this grid.') });

const privateGameSchema = z
  .object({
    awayTeam: teamNameSchema,
    homeTeam: teamNameSchema,
    kickoff: z
      .date()
      .refine((kickoff) => kickoff.getTime() > getServerNow(), 'Choose a time in the future.'),
  })
  .refine((game) => game.awayTeam.toLowerCase() !== game.homeTeam.toLowerCase(), {
    path: ['homeTeam'],
    error: 'Name two different teams.',
  });

export const newPoolSchema = fieldsSchema.superRefine((pool, context) => {
  if (pool.format !== 'box') return;
  const gameSchema = pool.leagueKey === PRIVATE_SCHEDULE ? privateGameSchema : leagueGameSchema;
  for (const { path, message } of gameSchema.safeParse(pool).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path, message });
  }
});

export function getLeagueKey({ leagueId, season }: LeagueSeason): string {
  return `${leagueId}/${season}`;
}

export function buildDefaultPool(league: LeagueSeason | undefined, kickoff: Date): NewPool {
  return {
    ...defaultPoolRules,
    format: 'pickem',
    name: '',
    leagueKey: league ? getLeagueKey(league) : PRIVATE_SCHEDULE,
    startWeek: null,
    endWeek: null,
    includesPlayoffs: false,
    boxWeek: null,
    boxGameId: null,
    awayTeam: '',
    homeTeam: '',
    kickoff,
    shouldCreateEntry: true,
  };
}

export function suggestPoolName(displayName: string, format: PoolFormat): string {
  return `${displayName}’s ${formats[format].label} Pool`;
}

function buildScheduleFields(pool: NewPool, league: LeagueSeason | undefined) {
  const { awayTeam, homeTeam, kickoff } = pool;
  if (pool.format === 'box') {
    return league
      ? { boxGameId: pool.boxGameId }
      : { boxGame: { awayTeam, homeTeam, kickoff: kickoff.toISOString() } };
  }
  if (!league) return {};
  return {
    startWeek: pool.startWeek ?? undefined,
    endWeek: pool.endWeek ?? undefined,
    includesPlayoffs: pool.includesPlayoffs,
  };
}

/** Sends only what applies to the chosen format and schedule, whatever else was filled in. */
export function buildPoolRequest(
  pool: NewPool,
  { league, displayName }: { league: LeagueSeason | undefined; displayName: string },
): Schema<'PoolCreate'> {
  return {
    name: pool.name || suggestPoolName(displayName, pool.format),
    format: pool.format,
    leagueId: league?.leagueId ?? null,
    season: league?.season ?? null,
    shouldCreateEntry: pool.shouldCreateEntry,
    ...buildScheduleFields(pool, league),
    ...selectFormatRules(pool.format, pool),
  };
}
