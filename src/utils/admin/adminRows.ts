import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { pluralize } from '../formatText';

export type AdminSummary = Schema<'AdminSummaryPublic'>;
export type WeekSummary = Schema<'WeekSummaryPublic'>;

export type AdminRow = {
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: string;
  href: Href;
};

export function describeMembership({ memberCount, entryCount }: Pool): string {
  return `${pluralize(memberCount, 'member')} · ${pluralize(entryCount, 'entry', 'entries')}`;
}

export function describeFreeze(pool: Pool): string {
  if (!pool.areSettingsFrozen) return 'Change anything until the first kickoff';
  const isSingleGame = pool.format === 'box' || pool.startWeek === null;
  return `Rules locked since ${isSingleGame ? 'kickoff' : `week ${pool.startWeek}`}`;
}

/** "12 open · 2 locked". Leaves out the counts that are zero. */
function joinCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(' · ');
}

function describeGrid(pool: Pool): string {
  if (pool.areDigitsDrawn) return 'Digits drawn';
  return pool.isGridLocked ? 'Locked · digits not drawn' : 'Open for claims · digits not drawn';
}

function buildResultsRow(pool: Pool, week: WeekSummary): AdminRow {
  const row = { icon: 'american-football-outline', title: 'Results' } as const;
  const href = `/pools/${pool.id}/admin/results` as const;
  const { overriddenGameCount } = week;
  const previousWeek = pool.weeks.findLast((option) => option.week < week.week);
  // Between weeks, the only scores to enter or correct are the previous week's.
  if (previousWeek && week.lockedGameCount === 0 && overriddenGameCount === 0) {
    return {
      ...row,
      subtitle: `Check or correct ${previousWeek.label}`,
      href: `${href}?week=${previousWeek.week}`,
    };
  }
  // On a private schedule every result is the commissioner's, so none overrides anything.
  const hasOverrides = pool.leagueId !== null && overriddenGameCount > 0;
  return {
    ...row,
    subtitle:
      joinCounts({ final: week.finalGameCount, live: week.liveGameCount }) || 'No scores yet',
    badge: hasOverrides ? pluralize(overriddenGameCount, 'override') : undefined,
    href,
  };
}

function listGameRows(pool: Pool, week: WeekSummary): (AdminRow | false)[] {
  return [
    pool.usesSpread && {
      icon: 'swap-vertical',
      title: 'Spreads',
      subtitle: joinCounts({ open: week.openGameCount, locked: week.lockedGameCount }),
      href: `/pools/${pool.id}/admin/spreads`,
    },
    pool.format === 'box' && {
      icon: 'grid-outline',
      title: 'Box',
      subtitle: describeGrid(pool),
      href: `/pools/${pool.id}/admin/box`,
    },
    buildResultsRow(pool, week),
  ];
}

export function listWeekRows(pool: Pool, summary: AdminSummary): AdminRow[] {
  const { currentWeek, adjustmentCount } = summary;
  const standingsRow: AdminRow = {
    icon: 'podium-outline',
    title: 'Standings',
    subtitle:
      adjustmentCount > 0
        ? `${pluralize(adjustmentCount, 'adjustment')} · recalculate, export`
        : 'Recalculate, adjust points, export',
    href: `/pools/${pool.id}/admin/standings`,
  };
  const gameRows = currentWeek ? listGameRows(pool, currentWeek) : [];
  return [...gameRows.filter((row) => row !== false), standingsRow];
}

/** Empty on a shared league, whose games only the feed can change. */
export function listScheduleRows(pool: Pool, summary: AdminSummary): AdminRow[] {
  if (pool.leagueId !== null) return [];
  const hasPlayers = pool.format === 'tdcalls';
  const rows: (AdminRow | false)[] = [
    {
      icon: 'calendar-outline',
      title: 'Games',
      subtitle: pluralize(summary.gameCount, 'game'),
      href: `/pools/${pool.id}/admin/schedule`,
    },
    {
      icon: 'shield-outline',
      title: 'Teams',
      subtitle: 'Correct a name or an abbreviation',
      href: `/pools/${pool.id}/admin/teams`,
    },
    hasPlayers && {
      icon: 'shirt-outline',
      title: 'Players',
      subtitle: pluralize(summary.playerCount, 'player'),
      href: `/pools/${pool.id}/admin/players`,
    },
    pool.format !== 'box' && {
      icon: 'document-attach-outline',
      title: 'Import a file',
      subtitle: `${hasPlayers ? 'Games or players' : 'Games'} from CSV or Excel`,
      href: `/pools/${pool.id}/admin/import`,
    },
  ];
  return rows.filter((row) => row !== false);
}
