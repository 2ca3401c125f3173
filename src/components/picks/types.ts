import type { MyEntry, Pool, PoolGame } from '@/services/api/models';

export type PickingEntry = Pick<
  MyEntry,
  'id' | 'name' | 'eliminated' | 'eliminatedWeek' | 'revivedWeek' | 'isSoleSurvivor'
>;

export type FormatPicksProps = { pool: Pool; entry: PickingEntry };

/** `team` is the abbreviation. */
export type TeamPressHandler = (game: PoolGame, team: string) => void;
