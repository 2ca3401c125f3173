import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';
import { hasLiveGames } from '@/utils/weeks';

import { getTableRules } from './tableRules';
import { useTableStyles } from './tableStyles';

export function TableHeading({ pool, week }: { pool: Pool; week?: number }) {
  const table = useTableStyles();
  const { detail, pointsTitle } = getTableRules(pool.format);
  const isLive = hasLiveGames(pool, week);

  return (
    <View style={[table.top, table.columns, styles.heading]}>
      {isLive && <LiveLabel />}
      <AppText variant="caption" color="textSecondary" style={table.name}>
        {isLive
          ? `${pluralize(pool.liveGameCount, 'game')} in play`
          : pluralize(pool.entryCount, 'entry', 'entries')}
      </AppText>
      {detail && (
        <AppText variant="overline" color="textSecondary" style={table.detail}>
          {detail === 'record' ? 'Record' : 'Status'}
        </AppText>
      )}
      <AppText variant="overline" color="textSecondary" style={table.points}>
        {pointsTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
