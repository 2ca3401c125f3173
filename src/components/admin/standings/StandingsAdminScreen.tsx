import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  useRecalculateStandings,
  useShareExport,
  type CsvExport,
} from '@/hooks/admin/useStandingsTools';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import type { Pool } from '@/services/api/models';
import { getWeekLabel } from '@/utils/weeks';

import { AdminScreen } from '../AdminScreen';
import { AdjustmentsSection } from './AdjustmentsSection';

function listExports(pool: Pool): (CsvExport & { subtitle: string })[] {
  const { format, currentWeek: week } = pool;
  const standings = {
    title: 'Standings',
    subtitle: 'Rank, points and record of every entry',
    kind: 'standings',
  } as const;
  if (format === 'box') {
    return [standings, { title: 'Squares', subtitle: 'Who holds each square', kind: 'picks' }];
  }
  if (week === null) return [standings];
  const subtitle = 'Includes picks that members can’t see yet';
  return [
    standings,
    { title: `${getWeekLabel(pool, week)} picks`, subtitle, kind: 'picks', week },
    { title: 'Season picks', subtitle, kind: 'picks' },
  ];
}

export function StandingsAdminScreen() {
  const pool = useAdminPool();
  const refreshPool = useRefreshPool(pool.id);
  const recalculation = useRecalculateStandings(pool.id);
  const shareExport = useShareExport(pool);

  return (
    <AdminScreen title="Standings" subtitle={pool.name} onRefresh={refreshPool}>
      <AdjustmentsSection poolId={pool.id} />
      <View>
        <SectionHeading title="Export" detail="CSV, for a spreadsheet" />
        {listExports(pool).map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            subtitle={item.subtitle}
            trailing={
              <ActionIcon
                name="share-outline"
                isBusy={shareExport.isPending && shareExport.variables.title === item.title}
              />
            }
            onPress={() => !shareExport.isPending && shareExport.mutate(item)}
          />
        ))}
      </View>
      <View>
        <SectionHeading title="Scoring" />
        <ListRow
          title="Recalculate"
          subtitle="Scores the whole season again. Adjustments stay."
          trailing={<ActionIcon name="refresh" isBusy={recalculation.isPending} />}
          onPress={() => !recalculation.isPending && recalculation.mutate()}
        />
      </View>
    </AdminScreen>
  );
}

function ActionIcon({ name, isBusy }: { name: IconName; isBusy: boolean }) {
  const { colors } = useTheme();
  return isBusy ? (
    <ActivityIndicator aria-label="Working" color={colors.text} />
  ) : (
    <Icon name={name} />
  );
}
