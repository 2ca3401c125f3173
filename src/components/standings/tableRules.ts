import type { PoolFormat } from '@/constants/formats';

type TableRules = {
  /** What one point is called in a sentence. */
  unit: string;
  pointsTitle: string;
  /** The column between the name and the points. */
  detail: 'record' | 'status' | null;
  hasWeekTables: boolean;
  hasTiebreak: boolean;
  emptyMessage: string;
  playLabel: string;
};

const DEFAULT_RULES: TableRules = {
  unit: 'pt',
  pointsTitle: 'Pts',
  detail: 'record',
  hasWeekTables: true,
  hasTiebreak: false,
  emptyMessage: 'Ranks appear as soon as the first game is final.',
  playLabel: 'Go to picks',
};

const RULES_BY_FORMAT: Partial<Record<PoolFormat, Partial<TableRules>>> = {
  margin: { hasTiebreak: true },
  survivor: { unit: 'win', pointsTitle: 'Wins', detail: 'status', hasWeekTables: false },
  box: {
    unit: 'quarter',
    pointsTitle: 'Quarters won',
    detail: null,
    hasWeekTables: false,
    emptyMessage: 'Ranks appear once the digits are drawn and a quarter has ended.',
    playLabel: 'Go to the grid',
  },
};

export function getTableRules(format: PoolFormat): TableRules {
  return { ...DEFAULT_RULES, ...RULES_BY_FORMAT[format] };
}
