import { z } from 'zod';

import type { AdminGame, Pool } from '@/services/api/models';
import type { RequestOptions, Schema } from '@/services/api/types';

export const QUARTER_INDEXES = [0, 1, 2, 3] as const;
export const SIDES = ['away', 'home'] as const;
export const MAX_SCORER_COUNT = 50;
export const MAX_SCORER_NAME_LENGTH = 60;

const SCORE_PATTERN = /^\s*\d{0,3}\s*$/;

const scoreSchema = z.object({ away: z.string(), home: z.string() });

const fieldsSchema = z.object({
  status: z.enum(['final', 'live', 'scheduled', 'postponed', 'cancelled']),
  score: scoreSchema,
  /** Cumulative. Null, here and in `scorers`, leaves that part to the feed. */
  quarters: z.array(scoreSchema).nullable(),
  scorers: z
    .array(z.object({ team: z.string(), playerName: z.string(), isUnmatched: z.boolean() }))
    .nullable(),
});

export type ResultValues = z.infer<typeof fieldsSchema>;
type ScoreText = ResultValues['score'];
export type Scorer = NonNullable<ResultValues['scorers']>[number];
export type ResultBody = RequestOptions<'put', '/pools/{poolId}/results/{gameId}'>['body'];

type Issue = { path: (string | number)[]; message: string };

export function isPlayed(status: ResultValues['status']): status is 'final' | 'live' {
  return status === 'final' || status === 'live';
}

function parseScore(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** Checks one team's quarter scores and total, in the order that they are reached. */
function findSideIssue(values: ResultValues, side: keyof ScoreText): Issue | undefined {
  const cells = [
    ...(values.quarters ?? []).map((item, index) => ({ item, path: ['quarters', index, side] })),
    { item: values.score, path: ['score', side] },
  ];
  let previousScore = 0;
  for (const { item, path } of cells) {
    if (!SCORE_PATTERN.test(item[side])) {
      return { path, message: 'Enter a whole number from 0 to 999.' };
    }
    const score = parseScore(item[side]) ?? previousScore;
    if (score < previousScore) {
      const message = `A score can’t fall from ${previousScore} to ${score}. Quarters take the running total.`;
      return { path, message };
    }
    previousScore = score;
  }
  if (values.status === 'final' && parseScore(values.score[side]) === null) {
    return { path: ['score', side], message: 'A final needs both scores.' };
  }
}

function findOvertimeIssue({ status, score, quarters }: ResultValues): Issue | undefined {
  const lastQuarter = quarters?.at(-1);
  if (status !== 'final' || !lastQuarter) return;
  const [away, home] = SIDES.map((side) => parseScore(lastQuarter[side]));
  if (away === null || home === null || away === home) return;
  const side = SIDES.find((item) => parseScore(score[item]) !== parseScore(lastQuarter[item]));
  const message = 'The final can differ from the 4th quarter only after a tie and overtime.';
  return side && { path: ['score', side], message };
}

/** The feed's quarters are checked too where they decide the winners: in a Box pool. */
export function buildResultSchema(pool: Pool, game: AdminGame) {
  const feedQuarters = pool.format === 'box' ? buildQuarters(game.feed.quarterScores) : null;
  return fieldsSchema.superRefine((fields, context) => {
    if (!isPlayed(fields.status)) return;
    const values = { ...fields, quarters: fields.quarters ?? feedQuarters };
    const sideIssues = SIDES.map((side) => findSideIssue(values, side));
    for (const issue of sideIssues.some(Boolean) ? sideIssues : [findOvertimeIssue(values)]) {
      if (issue) context.addIssue({ code: 'custom', ...issue });
    }
  });
}

export function buildQuarters(scores: AdminGame['quarterScores']): ScoreText[] {
  return QUARTER_INDEXES.map((index) => ({
    away: String(scores?.[index]?.away ?? ''),
    home: String(scores?.[index]?.home ?? ''),
  }));
}

/** With `boxIncludesOvertime`, the final score decides the fourth quarter. */
export function hasEveryBoxQuarter({ boxIncludesOvertime }: Pool, quarters: ScoreText[]): boolean {
  const requiredQuarters = boxIncludesOvertime ? quarters.slice(0, -1) : quarters;
  return requiredQuarters.every((quarter) =>
    SIDES.every((side) => parseScore(quarter[side]) !== null),
  );
}

export function buildScorers(
  game: AdminGame,
  scorers: Schema<'TouchdownScorerPublic'>[] | null,
): Scorer[] | null {
  if (scorers === null) return null;
  return scorers.map(({ team, playerName }) => ({
    team,
    playerName,
    isUnmatched: game.unmatchedScorers.some(
      (item) => item.team === team && item.playerName === playerName,
    ),
  }));
}

/** A game without a result starts at the status that its pool enters first. */
export function buildResultValues(pool: Pool, game: AdminGame): ResultValues {
  const hasResult = game.status !== 'scheduled' || game.isResultOverridden;
  const firstStatus = pool.format === 'box' ? 'live' : 'final';
  return {
    status: hasResult ? game.status : firstStatus,
    score: { away: String(game.awayScore ?? ''), home: String(game.homeScore ?? '') },
    quarters: game.areQuarterScoresOverridden ? buildQuarters(game.quarterScores) : null,
    scorers: game.areScorersOverridden ? buildScorers(game, game.touchdownScorers) : null,
  };
}

export function buildResultBody({ status, score, quarters, scorers }: ResultValues): ResultBody {
  if (!isPlayed(status)) return { status };
  return {
    status,
    awayScore: parseScore(score.away),
    homeScore: parseScore(score.home),
    quarterScores: quarters?.map(({ away, home }) => ({
      away: parseScore(away),
      home: parseScore(home),
    })),
    touchdownScorers: scorers?.map(({ team, playerName }) => ({ team, playerName })),
  };
}
