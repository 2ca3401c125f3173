import type { MyEntry, PoolGame } from '@/services/api/models';

export type PickingEntry = Pick<
  MyEntry,
  'id' | 'name' | 'eliminated' | 'eliminatedWeek' | 'revivedWeek' | 'isSoleSurvivor'
>;

export type FormatPicksProps = {
  entry: PickingEntry;
  /** Whether the user is the commissioner of a private schedule. */
  canAddPlayers: boolean;
};

/** `team` is the abbreviation. */
export type TeamPressHandler = (game: PoolGame, team: string) => void;
