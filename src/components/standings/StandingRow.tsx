import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import type { PoolFormat } from '@/constants/formats';
import { palette } from '@/constants/theme';
import type { Standing } from '@/hooks/standings/useStandings';
import { formatPoints, formatRecord } from '@/utils/formatNumber';

import { EntryName } from './EntryName';
import { MEDAL_COLORS, RankBadge } from './RankBadge';
import { RankChange } from './RankChange';
import { describeStanding, describeStatus, getRankChange } from './standingText';
import { getTableRules } from './tableRules';
import { useRowHeight, useTableStyles } from './tableStyles';

type StandingRowProps = {
  standing: Standing;
  format: PoolFormat;
  onPress: () => void;
  accessibilityLabel?: string;
};

export function StandingRow({ standing, format, onPress, accessibilityLabel }: StandingRowProps) {
  const table = useTableStyles();
  const height = useRowHeight();
  const { isMine, eliminated, points } = standing;
  const { detail } = getTableRules(format);
  const color = eliminated ? 'textSecondary' : 'text';
  // Active Survivor entries are tied until one is left, so they get no medal or rank change.
  const isRankedByPoints = detail !== 'status';

  return (
    <Touchable onPress={onPress}>
      {/* The cells are bare numbers, so they are read as one sentence, which also names the button. */}
      <View
        role="img"
        aria-label={accessibilityLabel ?? describeStanding(standing, format)}
        style={[table.columns, table.row, { height }, isMine && table.ownRow]}
      >
        {isMine && <View style={table.ownMarker} />}
        <RankBadge rank={standing.rank} medalColor={getMedalColor(standing, isRankedByPoints)} />
        {isRankedByPoints && standing.previousRank !== null && (
          <View style={styles.change}>
            <RankChange change={getRankChange(standing)} />
          </View>
        )}
        <EntryName standing={standing} format={format} />
        {detail === 'record' && (
          <AppText variant="caption" color="textSecondary" style={table.detail}>
            {formatRecord(standing.wins, standing.losses, standing.ties)}
          </AppText>
        )}
        {detail === 'status' && (
          <View style={styles.status}>
            <StatusBadge standing={standing} />
          </View>
        )}
        <AppText variant="scoreMedium" color={color} style={table.points}>
          {formatPoints(points)}
        </AppText>
      </View>
    </Touchable>
  );
}

function getMedalColor(standing: Standing, isRankedByPoints: boolean): string | undefined {
  const { isWeekWinner, isSoleSurvivor, eliminated, points, rank } = standing;
  if (isWeekWinner || isSoleSurvivor) return palette.gold;
  return isRankedByPoints && points > 0 && !eliminated ? MEDAL_COLORS[rank - 1] : undefined;
}

function StatusBadge({ standing }: { standing: Standing }) {
  if (standing.eliminated) return <Badge label="Out" tone="error" />;
  return (
    <Badge
      label={describeStatus(standing)}
      tone={standing.isSoleSurvivor ? 'highlight' : 'success'}
    />
  );
}

const styles = StyleSheet.create({
  change: { minWidth: 24 },
  status: { alignItems: 'center', minWidth: 48 },
});
