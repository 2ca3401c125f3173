import type { ComponentType } from 'react';

import type { PoolFormat } from '@/constants/formats';
import {
  getGameProgress,
  getPlayerProgress,
  getSinglePickProgress,
  type Progress,
  type ProgressInput,
} from '@/utils/picks/progress';

import { BestBetPicks } from './BestBetPicks';
import { ConfidencePicks } from './confidence/ConfidencePicks';
import { High5Picks } from './High5Picks';
import { MarginPicks } from './MarginPicks';
import { PickemPicks } from './PickemPicks';
import { SurvivorPicks } from './SurvivorPicks';
import { TouchdownCallsPicks } from './touchdownCalls/TouchdownCallsPicks';
import type { FormatPicksProps } from './types';

type PickFormat = {
  Picks: ComponentType<FormatPicksProps>;
  getProgress: (input: ProgressInput) => Progress;
};

/** Box has the Grid in place of picks. */
export const pickFormats: Record<PoolFormat, PickFormat | null> = {
  pickem: { Picks: PickemPicks, getProgress: getGameProgress },
  high5: { Picks: High5Picks, getProgress: getGameProgress },
  bestbet: { Picks: BestBetPicks, getProgress: getSinglePickProgress },
  confidence: { Picks: ConfidencePicks, getProgress: (input) => getGameProgress(input, 'ranked') },
  margin: { Picks: MarginPicks, getProgress: getSinglePickProgress },
  survivor: { Picks: SurvivorPicks, getProgress: getSinglePickProgress },
  tdcalls: { Picks: TouchdownCallsPicks, getProgress: getPlayerProgress },
  box: null,
};
