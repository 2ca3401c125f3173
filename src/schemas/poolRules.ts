import { z } from 'zod';

import type { PoolFormat } from '@/constants/formats';
import { describeRange } from '@/utils/numberRange';

import { buildTextSchema } from './text';

export const MAX_POOL_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

export const ruleRanges = {
  maxEntries: { min: 1, max: 5 },
  tdPicksPerWeek: { min: 1, max: 10 },
  boxSquaresPerMember: { min: 1, max: 100 },
  earlyReminderHours: { min: 1, max: 72 },
  finalReminderHours: { min: 1, max: 72 },
  /** The form also accepts 0, which turns auto-pick off. */
  autoPickWeekLimit: { min: 1, max: 25 },
} as const;

function buildIntegerSchema({ min, max }: { min: number; max: number }) {
  return z
    .int(describeRange({ min, max, step: 1 }))
    .min(min)
    .max(max);
}

export const poolNameSchema = buildTextSchema(MAX_POOL_NAME_LENGTH).min(1, 'Name your pool.');

/** The settings that Create pool and Admin share. Add fields with `safeExtend`. */
export const poolRulesSchema = z
  .object({
    lockRule: z.enum(['perGame', 'weekStart']),
    visibility: z.enum(['afterLock', 'always', 'never']),
    maxEntries: buildIntegerSchema(ruleRanges.maxEntries),
    againstSpread: z.boolean(),
    tdPicksPerWeek: buildIntegerSchema(ruleRanges.tdPicksPerWeek),
    boxSquaresPerMember: buildIntegerSchema(ruleRanges.boxSquaresPerMember),
    boxIncludesOvertime: z.boolean(),
    note: buildTextSchema(MAX_NOTE_LENGTH),
    earlyReminderHours: buildIntegerSchema(ruleRanges.earlyReminderHours),
    finalReminderHours: buildIntegerSchema(ruleRanges.finalReminderHours),
    allowsProxyPicks: z.boolean(),
    hasWeeklyTiebreak: z.boolean(),
    autoPickWeekLimit: buildIntegerSchema({ ...ruleRanges.autoPickWeekLimit, min: 0 }),
    hasProjections: z.boolean(),
    hasQuickPicks: z.boolean(),
  })
  .refine((rules) => rules.earlyReminderHours > rules.finalReminderHours, {
    path: ['finalReminderHours'],
    error: 'The final reminder must be closer to the lock than the early one.',
  });

export type PoolRules = z.infer<typeof poolRulesSchema>;

export type RuleName = keyof PoolRules;

export const defaultPoolRules: PoolRules = {
  lockRule: 'perGame',
  visibility: 'afterLock',
  maxEntries: 1,
  againstSpread: false,
  tdPicksPerWeek: 3,
  boxSquaresPerMember: 10,
  boxIncludesOvertime: false,
  note: '',
  earlyReminderHours: 24,
  finalReminderHours: 1,
  allowsProxyPicks: false,
  hasWeeklyTiebreak: false,
  autoPickWeekLimit: 0,
  hasProjections: false,
  hasQuickPicks: false,
};

const COMMON_RULES: RuleName[] = ['maxEntries', 'note', 'allowsProxyPicks'];
const PICK_RULES: RuleName[] = [
  ...COMMON_RULES,
  'lockRule',
  'visibility',
  'earlyReminderHours',
  'finalReminderHours',
  'hasQuickPicks',
];
const TEAM_PICK_RULES: RuleName[] = [...PICK_RULES, 'hasProjections'];

const RULES_BY_FORMAT: Record<PoolFormat, RuleName[]> = {
  pickem: [...TEAM_PICK_RULES, 'againstSpread', 'hasWeeklyTiebreak', 'autoPickWeekLimit'],
  confidence: [...TEAM_PICK_RULES, 'hasWeeklyTiebreak', 'autoPickWeekLimit'],
  high5: [...TEAM_PICK_RULES, 'hasWeeklyTiebreak'],
  bestbet: TEAM_PICK_RULES,
  margin: TEAM_PICK_RULES,
  survivor: TEAM_PICK_RULES,
  tdcalls: [...PICK_RULES, 'tdPicksPerWeek'],
  box: [...COMMON_RULES, 'boxSquaresPerMember', 'boxIncludesOvertime'],
};

export function supportsRule(format: PoolFormat, name: RuleName): boolean {
  return RULES_BY_FORMAT[format].includes(name);
}

/** Leaves out the rules of other formats, which the server would refuse. */
export function selectFormatRules(format: PoolFormat, rules: PoolRules): Partial<PoolRules> {
  return Object.fromEntries(RULES_BY_FORMAT[format].map((name) => [name, rules[name]]));
}
