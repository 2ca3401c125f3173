import { z } from 'zod';

import { poolFormats } from '@/constants/formats';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { poolNameSchema, poolRulesSchema, selectFormatRules } from './poolRules';

export const poolSettingsSchema = poolRulesSchema.safeExtend({
  name: poolNameSchema,
  format: z.enum(poolFormats),
  /** A null week is the league's default, or that end of a private schedule. */
  startWeek: z.int().nullable(),
  endWeek: z.int().nullable(),
  includesPlayoffs: z.boolean(),
  /** The week that the Box game picker shows. It is never sent. */
  boxWeek: z.int().nullable(),
  boxGameId: z.string().nullable(),
});

export type PoolSettings = z.infer<typeof poolSettingsSchema>;

const ALWAYS_EDITABLE_SETTINGS: (keyof PoolSettings)[] = [
  'note',
  'visibility',
  'earlyReminderHours',
  'finalReminderHours',
];

const settingNames = poolSettingsSchema.keyof().options;

export const frozenSettingNames = settingNames.filter(
  (name) => !ALWAYS_EDITABLE_SETTINGS.includes(name),
);

export function getPoolSettings(pool: Pool): PoolSettings {
  const hasWeeks = pool.format !== 'box';
  return poolSettingsSchema.parse({
    ...pool,
    startWeek: hasWeeks ? pool.startWeek : null,
    endWeek: hasWeeks && !pool.isEndWeekOpen ? pool.endWeek : null,
    includesPlayoffs: hasWeeks && pool.includesPlayoffs,
    boxWeek: pool.boxGame?.week ?? null,
  });
}

/** Returns the settings that differ from `saved`, among those that apply to the chosen format. */
export function findChangedSettings(
  saved: PoolSettings,
  settings: PoolSettings,
): Schema<'PoolUpdate'> {
  const { name, format, startWeek, endWeek, includesPlayoffs, boxGameId } = settings;
  const applicableSettings: Partial<PoolSettings> = {
    name,
    format,
    ...(format === 'box' ? { boxGameId } : { startWeek, endWeek, includesPlayoffs }),
    ...selectFormatRules(format, settings),
  };
  const changes = Object.fromEntries(
    settingNames
      .filter((key) => key in applicableSettings && settings[key] !== saved[key])
      .map((key) => [key, settings[key]]),
  );
  return typeof changes.endWeek === 'number' ? { ...changes, isEndWeekOpen: false } : changes;
}
