import type { Schema } from './types';

export type Pool = Schema<'PoolPublic'>;
/** One of the signed-in user's own entries. */
export type MyEntry = Schema<'EntrySummaryPublic'>;
export type LeagueSeason = Schema<'LeagueSeasonPublic'>;
export type PoolGame = Schema<'PoolGamePublic'>;
/** A game with the feed's values beside the pool's, for its commissioner. */
export type AdminGame = Schema<'AdminGamePublic'>;

/** The largest `limit` that a list route accepts. It covers a user's pools and a week's games. */
export const MAX_PAGE_SIZE = 200;
